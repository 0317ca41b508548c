import { GUTTER } from "@constants/layout";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Problem } from "../Notice";
import { BottomBar, PushedHeader, Screen, type HeaderProps } from "../Screen";
import type { Exit } from "./useExit";

interface Props extends HeaderProps {
  /** Drawn in place of the usual header. */
  header?: ReactNode;
  exit?: Exit;
  problem: string | null;
  /** The save button. It rides above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({ header, exit, problem, footer, children, ...titles }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <Screen>
      {header ?? <PushedHeader {...titles} />}
      <KeyboardAwareScrollView
        bottomOffset={barHeight + 56}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(0, bottom - 12) }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <BottomBar>
          <Problem message={problem} />
          {footer}
        </BottomBar>
      </KeyboardStickyView>
      {exit?.question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
});
