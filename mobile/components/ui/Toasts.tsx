import { GUTTER } from "@constants/layout";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Card role="status" style={styles.toast}>
      <Row>
        {type === "error" ? (
          <Icon name="alert-circle" tone="red" />
        ) : (
          <Icon name="check-circle" tone="green" />
        )}
        <Text variant="strong">{text1}</Text>
      </Row>
    </Card>
  );
}

const CONFIG = { success: renderToast, error: renderToast };

/** Where `toastDone` and `toastProblem` appear: above the tab bar or keyboard, and any bottom button. */
export function Toasts(): ReactElement {
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomInset = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  return <Toast config={CONFIG} position="bottom" bottomOffset={bottomInset + 140} />;
}

const styles = StyleSheet.create({ toast: { maxWidth: 360, marginHorizontal: GUTTER, paddingVertical: 10 } });
