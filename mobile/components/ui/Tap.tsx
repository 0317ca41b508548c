import { TAP_SIZE } from "@constants/layout";
import { PRESS_TIMING } from "@constants/motion";
import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

/** A press on a control with one of these roles plays the selection haptic. */
const SELECTION_ROLES: Role[] = ["checkbox", "radio", "switch", "tab"];
const PRESSED_SCALE = 0.97;

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** The rendered size in points. Hit slop extends a smaller control to `TAP_SIZE`. */
  drawnSize?: number;
}

/** The base of every pressable control, with its pressed and disabled states. */
export function Tap({
  role = "button",
  style,
  drawnSize = TAP_SIZE,
  disabled,
  onPress,
  ...props
}: TapProps): ReactElement {
  const handlePress = (event: GestureResponderEvent): void => {
    if (SELECTION_ROLES.includes(role)) void selectionAsync();
    onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      hitSlop={Math.max(0, (TAP_SIZE - drawnSize) / 2)}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }]}
      onPress={handlePress}
      {...props}
    />
  );
}

const AnimatedTap = Animated.createAnimatedComponent(Tap);

/** A `Tap` that also scales down while it is pressed. */
export function ScalingTap({ style, ...props }: Omit<TapProps, "onPressIn" | "onPressOut">): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedTap
      style={[style, scaleStyle]}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      {...props}
    />
  );
}
