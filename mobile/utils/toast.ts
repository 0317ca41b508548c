import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

function show(type: NotificationFeedbackType, message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(type);
}

export function toastDone(message: string): void {
  show(NotificationFeedbackType.Success, message, 2000);
}

/** For an action outside a form. A form shows its problem beside its button, where a sheet cannot hide it. */
export function toastProblem(message: string): void {
  show(NotificationFeedbackType.Error, message, 5000);
}
