import { TRANSITION_TIMING } from "@constants/motion";
import { useState } from "react";
import type { LayoutRectangle, ViewStyle } from "react-native";
import { interpolate, useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

interface SlidingIndicator {
  /** For an absolutely positioned sibling of the items, with `left: 0`. */
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** False until the selected item has a layout. The indicator has no width until then. */
  isMeasured: boolean;
  setItemLayout(index: number, layout: LayoutRectangle): void;
}

/** Moves and resizes an indicator to match the selected item of a row. */
export function useSlidingIndicator(selectedIndex: number): SlidingIndicator {
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  // Animating the index instead of the offset makes a layout change apply without a transition.
  const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, TRANSITION_TIMING));

  const style = useAnimatedStyle<ViewStyle>(() => {
    const start = layouts[Math.floor(animatedIndex.get())];
    const end = layouts[Math.ceil(animatedIndex.get())];
    if (!start || !end) return { width: 0 };
    const progress = animatedIndex.get() % 1;
    return {
      width: interpolate(progress, [0, 1], [start.width, end.width]),
      transform: [{ translateX: interpolate(progress, [0, 1], [start.x, end.x]) }],
    };
  });

  return {
    style,
    isMeasured: selectedIndex in layouts,
    setItemLayout: (index, layout) => setLayouts((previous) => ({ ...previous, [index]: layout })),
  };
}
