import { GUTTER } from "@constants/layout";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Problem } from "../Notice";
import { PushedHeader, Screen, type HeaderProps } from "../Screen";
import { StickyBottomBar } from "../StickyBottomBar";
import { FormFields } from "./FormFields";
import type { Exit } from "./useExit";

interface Props extends HeaderProps {
  /** Drawn in place of the usual header. */
  header?: ReactNode;
  exit?: Exit;
  problem: string | null;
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
  return (
    <Screen>
      {header ?? <PushedHeader {...titles} />}
      <KeyboardAwareScrollView
        bottomOffset={barHeight + 56}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <FormFields isSaving={isSaving}>{children}</FormFields>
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
  fields: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
});
