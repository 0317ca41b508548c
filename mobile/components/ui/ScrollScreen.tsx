import { GUTTER } from "@constants/layout";
import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar, PushedHeader, Screen, type HeaderProps } from "./Screen";

interface Props extends HeaderProps {
  /** Replaces the default header with its back button. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen of fixed content: no list and no form. */
export function ScrollScreen({ header, footer, children, ...headerProps }: Props): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  return (
    <Screen>
      {header ?? <PushedHeader {...headerProps} />}
      <ScrollView
        // Otherwise it captures the first tap in a descendant sheet whose keyboard is open.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom }}
      >
        {children}
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </Screen>
  );
}
