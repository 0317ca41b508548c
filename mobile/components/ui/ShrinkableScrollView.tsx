import { useRef, type ReactElement, type ReactNode } from "react";
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent, type ViewStyle } from "react-native";

/** Leaves room for the hint or error below an input. */
const INPUT_BOTTOM_MARGIN = 32;

interface Props {
  contentContainerStyle?: ViewStyle;
  children: ReactNode;
}

/** A scroll view that keeps its focused input visible when the keyboard reduces its height. */
export function ShrinkableScrollView({ contentContainerStyle, children }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    // `measureLayout` does not call back for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + INPUT_BOTTOM_MARGIN - layout.height;
        scrollViewRef.current?.scrollTo({ y: Math.max(0, bottomAlignedOffset) });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // Android's ScrollView does this natively.
      onLayout={Platform.OS === "ios" ? scrollToFocusedInput : undefined}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
