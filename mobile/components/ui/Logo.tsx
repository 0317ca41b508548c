import { LOGO_PATH } from "@constants/logo";
import { useColors } from "@context/theme";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-14 -14 92 92">
      <Rect x={-14} y={-14} width={92} height={92} rx={24} fill={colors.accent} />
      <Path d={LOGO_PATH} fill={colors.white} />
    </Svg>
  );
}
