import { clearRecentSearches, useRecentSearches } from "@lib/catalog/recentSearches";
import { useSuggestedParts } from "@lib/catalog/suggestions";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Chip, ChipRow } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { Column, Row } from "../../ui/Layout";
import { SectionTitle } from "../../ui/SectionTitle";
import { PartList, type PartSelectionProps } from "./PartList";

const EXAMPLE_SEARCHES = ["coilovers", "cat-back", "brake pads", "cold air intake"];

interface Props extends PartSelectionProps {
  onSearch(text: string): void;
}

function RecentSearches({ onSearch }: Pick<Props, "onSearch">): ReactElement | null {
  const searches = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <Column gap={6} style={styles.recentSearches}>
      <SectionTitle minor title="Recent searches">
        <Button
          kind="link"
          size="inline"
          label="Clear"
          aria-label="Clear recent searches"
          onPress={clearRecentSearches}
        />
      </SectionTitle>
      <ChipRow>
        {searches.map((text) => (
          <Chip key={text} icon="history" label={text} onPress={() => onSearch(text)} />
        ))}
      </ChipRow>
    </Column>
  );
}

/** The picker's content before anything is typed or filtered. */
export function Suggestions({ vehicle, onSelect, onSearch }: Props): ReactElement {
  const suggestions = useSuggestedParts(vehicle);
  const header = (
    <>
      <RecentSearches onSearch={onSearch} />
      {Boolean(suggestions.data?.length) && (
        <Column style={styles.title}>
          <SectionTitle minor title={`On other ${vehicle.model} builds`} />
        </Column>
      )}
    </>
  );
  const empty = (
    <EmptyState
      art="magnify"
      title="What went on the car?"
      message="Search by brand, part, size or part number, the way you'd say it."
    >
      <Row wrap style={styles.examples}>
        {EXAMPLE_SEARCHES.map((text) => (
          <Chip key={text} label={text} onPress={() => onSearch(text)} />
        ))}
      </Row>
    </EmptyState>
  );
  return (
    <PartList vehicle={vehicle} onSelect={onSelect} source={suggestions} header={header} empty={empty} />
  );
}

const styles = StyleSheet.create({
  recentSearches: { paddingBottom: 14 },
  title: { paddingTop: 6, paddingBottom: 10 },
  examples: { justifyContent: "center", maxWidth: 260 },
});
