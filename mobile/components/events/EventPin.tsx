import { getHueTones } from "@constants/colors";
import { EVENT_TYPE_STYLES } from "@constants/events";
import { TAP_SIZE } from "@constants/layout";
import { useColors } from "@context/theme";
import type { EventType } from "@domain/events/event";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Icon } from "../ui/Icon";
import { square } from "../ui/Layout";

const VIEW_BOX = { width: 44, height: 52 };
const PIN_PATH = "M22 50l-8-9.7A20 20 0 1 1 30 40.3z";
const WIDTHS = { selected: 44, unselected: 32 };

/** A map marker's element. Its touch target keeps the full size when the pin is drawn smaller. */
export function EventPin({ type, isSelected }: { type: EventType; isSelected: boolean }): ReactElement {
  const colors = useColors();
  const { icon, hue } = EVENT_TYPE_STYLES[type];
  const { foreground, background } = isSelected
    ? ({ foreground: "white", background: "accent" } as const)
    : getHueTones(hue);
  const width = isSelected ? WIDTHS.selected : WIDTHS.unselected;
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;
  return (
    <View collapsable={false} style={styles.target}>
      <View>
        <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
          <Path
            d={PIN_PATH}
            fill={colors[background]}
            stroke={colors[foreground]}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={[styles.icon, square(width, 0)]}>
          <Icon name={icon} size={width / 2} tone={foreground} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: TAP_SIZE, minHeight: TAP_SIZE, alignItems: "center", justifyContent: "flex-end" },
  icon: { position: "absolute" },
});
