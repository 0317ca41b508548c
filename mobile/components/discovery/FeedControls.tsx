import { RADIUS, TAP_SIZE } from "@constants/layout";
import { DEFAULT_FEED_FILTERS, isDefaultFilters, type FeedFilters } from "@domain/discovery/feed";
import { formatEra } from "@domain/discovery/listing";
import { suggestMakes } from "@domain/vehicles/makes";
import { useGarage } from "@lib/vehicles/garage";
import { uniq } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ComponentProps, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../ui/Button";
import { Chip, ChipRow } from "../ui/Chip";
import { InputFrame } from "../ui/InputBox";
import { Row } from "../ui/Layout";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { FeedFilterSheet, SORT_STYLES } from "./FeedFilterSheet";

export const SEARCH_LABEL = "Search make, model or handle";
/** Shorter than `SEARCH_LABEL`, so that it fits at 320 points. */
export const SEARCH_PLACEHOLDER = "Make, model or handle";

const MAKE_CHIP_COUNT = 12;
const POPULAR_MAKES = suggestMakes("");

/** The entry to the search screen, with one icon button beside it. */
function SearchRow(button: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <Row>
      <Tap aria-label={SEARCH_LABEL} style={styles.search} onPress={() => router.navigate("/search")}>
        <InputFrame icon="magnify">
          <Text tone="text3" numberOfLines={1} style={styles.placeholder}>
            {SEARCH_PLACEHOLDER}
          </Text>
        </InputFrame>
      </Tap>
      <IconButton size={TAP_SIZE} style={styles.button} {...button} />
    </Row>
  );
}

/** Returns the makes in the user's garage, then popular ones. `selectedMake` is always included. */
function useMakeOptions(selectedMake: string | null): string[] {
  const ownMakes = useGarage().data?.map(({ make }) => make) ?? [];
  const makes = uniq([...ownMakes, ...POPULAR_MAKES]).slice(0, MAKE_CHIP_COUNT);
  return selectedMake === null || makes.includes(selectedMake) ? makes : [selectedMake, ...makes];
}

interface DiscoverControlsProps {
  filters: FeedFilters;
  onChange(filters: FeedFilters): void;
}

export function DiscoverControls({ filters, onChange }: DiscoverControlsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const makes = useMakeOptions(filters.make);
  const openSheet = (): void => setIsSheetOpen(true);
  const applyFilters = (appliedFilters: FeedFilters): void => {
    setIsSheetOpen(false);
    onChange(appliedFilters);
  };

  return (
    <>
      <SearchRow
        icon="tune-variant"
        label="Sort and filter"
        kind={isDefaultFilters(filters) ? "secondary" : "primary"}
        onPress={openSheet}
      />
      <ChipRow>
        {filters.sort !== DEFAULT_FEED_FILTERS.sort && (
          <Chip opens selected label={SORT_STYLES[filters.sort].label} onPress={openSheet} />
        )}
        {filters.era !== null && <Chip opens selected label={formatEra(filters.era)} onPress={openSheet} />}
        {[null, ...makes].map((make) => (
          <Chip
            key={make ?? ""}
            label={make ?? "All makes"}
            selected={make === filters.make}
            onPress={() => onChange({ ...filters, make: make === filters.make ? null : make })}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <FeedFilterSheet filters={filters} onApply={applyFilters} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function FollowingControls(): ReactElement {
  return (
    <SearchRow
      icon="format-list-checks"
      label="Builds you follow"
      onPress={() => router.navigate("/following")}
    />
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  placeholder: { paddingVertical: 9.5 },
  button: { borderRadius: RADIUS.field },
});
