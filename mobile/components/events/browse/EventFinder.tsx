import { GUTTER } from "@constants/layout";
import { getServices } from "@context/services";
import type { EventFilter } from "@domain/events/filter";
import { getInitialFilter } from "@lib/events/eventLists";
import { useEventSearch } from "@lib/events/eventSearch";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Column } from "../../ui/Layout";
import { ConnectionBanner } from "../../ui/Notice";
import { AreaSheet } from "./AreaSheet";
import { DayRangeSheet } from "./DayRangeSheet";
import { FilterBar } from "./FilterBar";
import { ResultsList } from "./ResultsList";
import { ResultsMap } from "./ResultsMap";

function LocationDenied({ onSearchPress }: { onSearchPress(): void }): ReactElement {
  return (
    <ScrollView>
      <EmptyState
        art="map-marker-off-outline"
        title="Location is off"
        message="Wrenchfolio needs your location to find events near you. You can search a town or ZIP code instead."
      >
        <Button icon="magnify" label="Search a place" onPress={onSearchPress} />
        <Button
          kind="link"
          size="small"
          label="Open settings"
          onPress={() => void getServices().openSettings()}
        />
      </EmptyState>
    </ScrollView>
  );
}

/** The filters, and the upcoming public events that match them. */
export function EventFinder({ layout }: { layout: "list" | "map" }): ReactElement {
  const [filter, setFilter] = useState(getInitialFilter);
  const [openSheet, setOpenSheet] = useState<"area" | "days" | null>(null);
  const { results, circle, isLocationDenied } = useEventSearch(filter);

  const closeSheet = (): void => setOpenSheet(null);
  const updateFilter = (changes: Partial<EventFilter>): void => {
    setFilter({ ...filter, ...changes });
    closeSheet();
  };

  // The list's key resets its scroll position when the filter changes.
  const resultsView =
    layout === "map" ? (
      <ResultsMap results={results} circle={circle} />
    ) : (
      <ResultsList key={JSON.stringify(filter)} results={results} area={filter.area} />
    );

  return (
    <>
      <Column gap={8} style={styles.filters}>
        <FilterBar
          filter={filter}
          onAreaPress={() => setOpenSheet("area")}
          onDaysPress={() => setOpenSheet("days")}
          onRadiusChange={(radiusMiles) => updateFilter({ radiusMiles })}
        />
        <ConnectionBanner source={results} />
      </Column>
      {isLocationDenied ? <LocationDenied onSearchPress={() => setOpenSheet("area")} /> : resultsView}
      {openSheet === "area" && <AreaSheet onSelect={(area) => updateFilter({ area })} onClose={closeSheet} />}
      {openSheet === "days" && (
        <DayRangeSheet days={filter.days} onSelect={(days) => updateFilter({ days })} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingBottom: 6 } });
