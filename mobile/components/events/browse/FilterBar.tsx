import type { IconName } from "@constants/icons";
import {
  formatDayRange,
  RADII_MILES,
  type EventFilter,
  type RadiusMiles,
  type SearchArea,
} from "@domain/events/filter";
import { formatPlace } from "@domain/events/place";
import { useIsNarrow } from "@utils/useIsNarrow";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { InputFrame } from "../../ui/InputBox";
import { Column, Row } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";

interface FilterValue {
  icon: IconName;
  text: string;
}

function describeArea(area: SearchArea): FilterValue {
  switch (area.kind) {
    case "nationwide":
      return { icon: "earth", text: "Anywhere" };
    case "nearby":
      return { icon: "navigation-variant", text: "Near me" };
    case "place":
      return { icon: "map-marker", text: formatPlace(area.place) };
  }
}

function FilterButton({
  label,
  icon,
  text,
  onPress,
}: FilterValue & { label: string; onPress(): void }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Tap aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
      <InputFrame>
        <Icon name={icon} tone="blue" />
        <Text variant="strong" numberOfLines={1} style={styles.value}>
          {text}
        </Text>
        {!isNarrow && <Icon name="chevron-down" />}
      </InputFrame>
    </Tap>
  );
}

interface Props {
  filter: EventFilter;
  onAreaPress(): void;
  onDaysPress(): void;
  onRadiusChange(radiusMiles: RadiusMiles): void;
}

export function FilterBar({ filter, onAreaPress, onDaysPress, onRadiusChange }: Props): ReactElement {
  const daysText = filter.days ? formatDayRange(filter.days) : "Any date";
  return (
    <Column gap={8}>
      <Row>
        <FilterButton label="Location" {...describeArea(filter.area)} onPress={onAreaPress} />
        <FilterButton label="Dates" icon="calendar-range" text={daysText} onPress={onDaysPress} />
      </Row>
      {filter.area.kind !== "nationwide" && (
        <Row role="radiogroup" aria-label="Radius">
          {RADII_MILES.map((radiusMiles) => (
            <Chip
              key={radiusMiles}
              grow
              role="radio"
              label={`${radiusMiles} mi`}
              selected={radiusMiles === filter.radiusMiles}
              onPress={() => onRadiusChange(radiusMiles)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  value: { flexGrow: 1, paddingVertical: 10 },
});
