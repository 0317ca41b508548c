import { GUTTER } from "@constants/layout";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Problem } from "../Notice";
import { PushedHeader, Screen, type HeaderProps } from "../Screen";
import { StickyBottomBar } from "../StickyBottomBar";
import type { Exit } from "./useExit";

interface Props extends HeaderProps {
  /** Drawn in place of the usual header. */
  header?: ReactNode;
  exit?: Exit;
  problem: string | null;
  /** Blocks input, which the save in progress would not include. */
  isSaving?: boolean;
  /** The save button. It rides above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  header,
  exit,
  problem,
  isSaving,
  footer,
  children,
  ...titles
}: Props): ReactElement {
  const [barHeight, setBarHeight] = useState(0);

  useEffect(() => {
    if (isSaving) Keyboard.dismiss();
  }, [isSaving]);

  return (
    <Screen>
      {header ?? <PushedHeader {...titles} />}
      <KeyboardAwareScrollView
        bottomOffset={barHeight + 56}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fields, isSaving && styles.lockedFields]}
      >
        {children}
      </KeyboardAwareScrollView>
      <StickyBottomBar onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
        <Problem message={problem} />
        {footer}
      </StickyBottomBar>
      {exit?.question}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
  lockedFields: { pointerEvents: "none", opacity: 0.6 },
});
