import { GUTTER } from "@constants/layout";
import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar, PushedHeader, Screen, type HeaderProps } from "./Screen";

/** A pushed screen of fixed content: no list and no form. */
export function ScrollScreen({
  footer,
  children,
  ...header
}: HeaderProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  return (
    <Screen>
      <PushedHeader {...header} />
      <ScrollView
        contentContainerStyle={{ gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom }}
      >
        {children}
      </ScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </Screen>
  );
}
