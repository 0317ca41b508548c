import type { IconName } from "@constants/icons";
import { GUTTER, TAP_SIZE } from "@constants/layout";
import { useColors } from "@context/theme";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";

const MAIN_SIZE = 60;
const BUTTON_GAP = 10;

interface Props {
  label: string;
  icon: IconName;
  /** The tab bar already keeps it clear of the home bar. */
  inTab?: boolean;
  /** Draws a smaller button to the left of the main one. */
  isSecondary?: boolean;
  onPress(): void;
}

export function FloatingButton({ inTab, isSecondary, ...button }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const size = isSecondary ? TAP_SIZE : MAIN_SIZE;
  const right = GUTTER + (isSecondary ? MAIN_SIZE + BUTTON_GAP : 0);
  const bottom = GUTTER + (inTab ? 0 : insets.bottom) + (MAIN_SIZE - size) / 2;
  const boxShadow = `0 6px 16px ${useColors().shadow}`;
  return (
    <IconButton
      kind={isSecondary ? "tinted" : "primary"}
      size={size}
      style={{ position: "absolute", right, bottom, boxShadow }}
      {...button}
    />
  );
}
