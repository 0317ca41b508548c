import { LOGO_PATH } from "@constants/logo";
import { useColors } from "@context/theme";
import type { ReactElement } from "react";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

/** An open garage with the light on over the outline of a car. */
export function EmptyGarageArt(): ReactElement {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={280}
      height={210}
      viewBox="0 -30 280 210"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Defs>
        <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.55} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <Path d="M22 174V44L140 6l118 38v130z" fill={colors.card} stroke={colors.line} strokeWidth={2} />
      <Path d="M10 48 140 5l130 43" stroke={colors.edge} strokeWidth={4} />
      <Path d={LOGO_PATH} fill={colors.edge} transform="translate(129 23) scale(0.35)" />
      <Rect
        x={44}
        y={58}
        width={192}
        height={116}
        fill={colors.canvas}
        stroke={colors.line}
        strokeWidth={2}
      />
      <Path d="M48 64h184M48 75h184" stroke={colors.raised} strokeWidth={8} />
      <Path d="M124 84h32l66 90H58z" fill="url(#beam)" />
      <Path d="M124 83h32" stroke={colors.text} strokeWidth={4} />
      <G stroke={colors.blue} strokeWidth={2}>
        <Path
          d="M84 160H68q-5 0-5-6v-9q0-7 8-9l21-4 19-18q3-3 8-3h36q5 0 8 3l19 18 27 5q8 2 8 9v8q0 6-5 6h-16M164 160h-48"
          strokeDasharray="6 5"
        />
        <Circle cx={100} cy={160} r={13} strokeDasharray="5 5" />
        <Circle cx={180} cy={160} r={13} strokeDasharray="5 5" />
      </G>
      <Path d="M1 175h278" stroke={colors.edge} strokeWidth={2} />
    </Svg>
  );
}
