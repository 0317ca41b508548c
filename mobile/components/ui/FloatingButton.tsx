import type { IconName } from "@constants/icons";
import { GUTTER } from "@constants/layout";
import { useColors } from "@context/theme";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";

interface Props {
  label: string;
  icon: IconName;
  /** The tab bar already keeps it clear of the home bar. */
  inTab?: boolean;
  onPress(): void;
}

export function FloatingButton({ inTab, ...button }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = GUTTER + (inTab ? 0 : insets.bottom);
  const boxShadow = `0 6px 16px ${useColors().shadow}`;
  return (
    <IconButton
      kind="primary"
      size={60}
      style={{ position: "absolute", right: GUTTER, bottom, boxShadow }}
      {...button}
    />
  );
}
