import { getHueTones, type Hue } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { CARD_GAP, RADIUS } from "@constants/layout";
import { themedStyles, useColors } from "@context/theme";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../ui/Icon";
import { Column, Row, square } from "../../ui/Layout";

const MARKER_SIZE = 32;
/** From the top of a row to the center of its marker. */
const MARKER_CENTER = 24;

interface Props {
  /** Omitted for a year heading, which gets a small ring. */
  marker?: { icon: IconName; hue: Hue };
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

function Marker({ icon, hue }: { icon: IconName; hue: Hue }): ReactElement {
  const colors = useColors();
  const { foreground, background } = getHueTones(hue);
  const borderColor = colors[hue === "neutral" ? "edge" : foreground];
  return (
    <View
      style={[
        square(MARKER_SIZE, RADIUS.full),
        { backgroundColor: colors[background], borderColor, borderWidth: 1 },
      ]}
    >
      <Icon name={icon} size={18} tone={foreground} />
    </View>
  );
}

/** One timeline row: its segment of the vertical line, its marker and its content. */
export function TimelineRail({ marker, isFirst, isLast, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={10} align="flex-start">
      <View
        style={[
          styles.line,
          { top: isFirst ? MARKER_CENTER : 0 },
          isLast ? { height: MARKER_CENTER } : { bottom: 0 },
        ]}
      />
      <View style={styles.markerSlot}>{marker ? <Marker {...marker} /> : <View style={styles.ring} />}</View>
      <Column grow style={marker ? styles.entry : styles.heading}>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { position: "absolute", left: MARKER_SIZE / 2 - 1, width: 2, backgroundColor: colors.line },
  markerSlot: {
    width: MARKER_SIZE,
    height: MARKER_CENTER * 2,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: {
    ...square(12, RADIUS.full),
    borderWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.canvas,
  },
  entry: { paddingBottom: CARD_GAP },
  heading: { minHeight: MARKER_CENTER * 2, justifyContent: "center" },
}));
