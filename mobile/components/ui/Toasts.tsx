import { GUTTER } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

function ToastCard({ isError, message }: { isError: boolean; message?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Card role="status" style={[styles.toast, isError ? styles.error : styles.success]}>
      <Row>
        {isError ? <Icon name="alert-circle" tone="red" /> : <Icon name="check-circle" tone="green" />}
        <Text variant="strong">{message}</Text>
      </Row>
    </Card>
  );
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  return isVisible ? <ToastCard isError={type === "error"} message={text1} /> : null;
}

const CONFIG = { success: renderToast, error: renderToast };

/** Where `toastDone` and `toastProblem` appear: above the tab bar or keyboard, and any bottom button. */
export function Toasts(): ReactElement {
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomInset = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  return <Toast config={CONFIG} position="bottom" bottomOffset={bottomInset + 140} />;
}

const useStyles = themedStyles((colors) => ({
  // A toast slides in over the bottom buttons, so it must not intercept a press.
  toast: { maxWidth: 360, marginHorizontal: GUTTER, paddingVertical: 10, pointerEvents: "none" },
  success: { backgroundColor: colors.greenTint, borderColor: colors.green },
  error: { backgroundColor: colors.redTint, borderColor: colors.red },
}));
