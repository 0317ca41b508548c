import { RADIUS, TAP_SIZE } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { Plate } from "@domain/events/plate";
import type { ReactElement } from "react";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** A small, read-only license plate. */
export function PlateBadge({ plate, plate_region }: Plate): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.plate}>
      <Column align="center" style={styles.rim}>
        {plate_region && (
          <Text variant="micro" tone="plateRegion" maxFontSizeMultiplier={1.3}>
            {plate_region}
          </Text>
        )}
        <Text variant="cardTitle" tone="plateText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {plate}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    minWidth: 92,
    minHeight: TAP_SIZE,
    padding: 2,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.plateFace,
  },
  rim: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.plateText,
    borderRadius: RADIUS.tag - 2,
  },
}));
