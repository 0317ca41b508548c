import { TAP_SIZE } from "@constants/layout";
import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** How large it is drawn. Anything smaller than a thumb still answers to one. */
  drawnSize?: number;
}

/** The base of everything that can be tapped: it shows that it is pressed or disabled. */
export function Tap({ style, drawnSize = TAP_SIZE, disabled, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      hitSlop={Math.max(0, (TAP_SIZE - drawnSize) / 2)}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }]}
      {...props}
    />
  );
}
