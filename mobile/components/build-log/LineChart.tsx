import type { Tone } from "@constants/colors";
import { FONTS } from "@constants/typography";
import { useColors } from "@context/theme";
import { scaleLinear } from "d3-scale";
import { area, curveLinear, curveStepAfter, line } from "d3-shape";
import { Fragment, useId, useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from "react-native-svg";

const HEIGHT = 156;
const PLOT = { top: 22, bottom: HEIGHT - 24, left: 40 };
/** Keeps the first and last markers inside the grid. */
const X_INSET = 16;
const LABEL_SPACING = { axis: 68, value: 32 };

export interface ChartPoint {
  x: number;
  y: number;
}

interface Props {
  /** The chart's content in words, for screen readers. */
  description: string;
  /** At least two, in ascending `x`. */
  points: ChartPoint[];
  /** In ascending `x`. Labels that would overlap are dropped. */
  xLabels: { x: number; text: string }[];
  /** A running total is drawn as steps from zero, and measurements as labelled markers. */
  variant: "total" | "measurements";
  tone: Tone;
  formatValue(y: number): string;
}

/** Keeps the last item, and each earlier one that is at least `spacing` from the next kept one. */
function dropOverlapping<Item extends { x: number }>(
  items: Item[],
  scaleX: (x: number) => number,
  spacing: number,
): Item[] {
  return items.reduceRight<Item[]>((kept, item) => {
    const [next] = kept;
    return !next || scaleX(next.x) - scaleX(item.x) >= spacing ? [item, ...kept] : kept;
  }, []);
}

function Plot({
  points,
  xLabels,
  variant,
  tone,
  formatValue,
  width,
}: Props & { width: number }): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const isTotal = variant === "total";
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const lastPoint = points.at(-1);

  const scaleX = scaleLinear(
    [Math.min(...xValues), Math.max(...xValues)],
    [PLOT.left + X_INSET, width - X_INSET],
  );
  const yDomain = [isTotal ? 0 : Math.min(...yValues) * 0.9, Math.max(...yValues)];
  const scaleY = scaleLinear(yDomain, [PLOT.bottom, PLOT.top]).nice(3);
  const coordinates = points.map(({ x, y }): [number, number] => [scaleX(x), scaleY(y)]);
  const curve = isTotal ? curveStepAfter : curveLinear;
  const axisFont = { fontFamily: FONTS.semibold, fontSize: 11, fill: colors.text3 };

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[tone]} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors[tone]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {scaleY.ticks(3).map((tick) => (
        <Fragment key={tick}>
          <Line x1={PLOT.left} x2={width} y1={scaleY(tick)} y2={scaleY(tick)} stroke={colors.line} />
          <Text {...axisFont} x={0} y={scaleY(tick) + 4}>
            {formatValue(tick)}
          </Text>
        </Fragment>
      ))}
      {dropOverlapping(xLabels, scaleX, LABEL_SPACING.axis).map(({ x, text }) => (
        <Text
          {...axisFont}
          key={x}
          x={x === lastPoint?.x ? width : scaleX(x)}
          y={HEIGHT - 5}
          textAnchor={x === lastPoint?.x ? "end" : "middle"}
        >
          {text}
        </Text>
      ))}
      <Path d={area().y0(PLOT.bottom).curve(curve)(coordinates) ?? ""} fill={`url(#${gradientId})`} />
      <Path
        d={line().curve(curve)(coordinates) ?? ""}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {(isTotal ? points.slice(-1) : points).map((point) => (
        <Circle
          key={point.x}
          cx={scaleX(point.x)}
          cy={scaleY(point.y)}
          r={4.5}
          fill={point === lastPoint ? colors[tone] : colors.card}
          stroke={colors[tone]}
          strokeWidth={2}
        />
      ))}
      {dropOverlapping(isTotal ? [] : points, scaleX, LABEL_SPACING.value).map(({ x, y }) => (
        <Text
          {...axisFont}
          key={x}
          x={scaleX(x)}
          y={scaleY(y) - 11}
          fontSize={13}
          fill={colors.text}
          textAnchor="middle"
        >
          {formatValue(y)}
        </Text>
      ))}
    </Svg>
  );
}

/** A line chart as wide as its parent. */
export function LineChart(props: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={props.description}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot {...props} width={width} />}
    </View>
  );
}
