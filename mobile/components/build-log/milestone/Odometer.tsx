import { themedStyles } from "@context/theme";
import { formatCount } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";

const MIN_DIGITS = 6;

/** A reading drawn as the digits of a mechanical odometer. */
export function Odometer({
  reading,
  unit,
}: {
  reading: number;
  unit: Vehicle["odometer_unit"];
}): ReactElement {
  const styles = useStyles();
  const digits = [...String(reading).padStart(MIN_DIGITS, "0")];
  const leadingZeroCount = digits.length - String(reading).length;
  return (
    <Row accessible role="img" aria-label={`${formatCount(reading)} ${unit}`} gap={4}>
      <Row gap={0}>
        {digits.map((digit, index) => (
          <View key={index} style={styles.digit}>
            <Text
              variant="label"
              tone={index < leadingZeroCount ? "text3" : "text"}
              maxFontSizeMultiplier={1.3}
            >
              {digit}
            </Text>
          </View>
        ))}
      </Row>
      <Text variant="label" tone="text3">
        {unit}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  digit: {
    minWidth: 13,
    alignItems: "center",
    marginLeft: 1,
    paddingVertical: 2,
    borderRadius: 3,
    backgroundColor: colors.raised,
  },
}));
