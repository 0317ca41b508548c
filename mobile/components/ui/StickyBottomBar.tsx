import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar } from "./Screen";

/** The space between the bar's content and an open keyboard. */
const KEYBOARD_GAP = 12;

/** A `BottomBar` that moves with the keyboard, which then covers its safe-area padding. */
export function StickyBottomBar({
  children,
  ...viewProps
}: Pick<ViewProps, "children" | "style" | "onLayout">): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: Math.max(0, bottom - KEYBOARD_GAP) }} {...viewProps}>
      <BottomBar>{children}</BottomBar>
    </KeyboardStickyView>
  );
}
