import { Platform, type TextInputProps } from "react-native";

const HIGHLIGHT_ALPHA = "4D";

/** The props that tint a TextInput's selection. iOS makes the highlight translucent itself, and Android does not. */
export function getSelectionColors(color: string): TextInputProps {
  return Platform.OS === "android"
    ? { selectionColor: color + HIGHLIGHT_ALPHA, selectionHandleColor: color, cursorColor: color }
    : { selectionColor: color };
}
