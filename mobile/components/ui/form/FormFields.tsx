import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

interface Props {
  /** Blocks input, which the save in progress would not include. */
  isSaving?: boolean;
  children: ReactNode;
}

export function FormFields({ isSaving, children }: Props): ReactElement {
  useEffect(() => {
    if (isSaving) Keyboard.dismiss();
  }, [isSaving]);

  return (
    <View collapsable={false} style={[styles.fields, isSaving && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16 }, disabled: { pointerEvents: "none", opacity: 0.6 } });
