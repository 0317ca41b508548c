import { GUTTER } from "@constants/layout";
import type { Part } from "@domain/catalog/part";
import { countOf, formatCount } from "@domain/values/numbers";
import { addRecentSearch } from "@lib/catalog/recentSearches";
import { useOwnPendingParts, usePartSearch, type PartSearchResults } from "@lib/catalog/usePartSearch";
import { differenceBy } from "es-toolkit";
import type { ReactElement, ReactNode, Ref } from "react";
import { Keyboard, StyleSheet, type TextInput } from "react-native";
import { SearchBox } from "../../ui/InputBox";
import { Column } from "../../ui/Layout";
import { ConnectionBanner } from "../../ui/Notice";
import type { PartSelectionProps } from "./PartList";
import { PickerFilters } from "./PickerFilters";
import { SearchResults } from "./SearchResults";
import { Suggestions } from "./Suggestions";
import type { PickerState } from "./usePickerState";

/** The total is known only once the last page has loaded. */
function formatStatus({ data, error, isOutdated, loadMore }: PartSearchResults): string {
  if (!data || isOutdated) return error ? "" : "Searching…";
  return loadMore ? `Showing ${formatCount(data.length)}` : countOf(data.length, "part");
}

interface Props extends PartSelectionProps {
  state: PickerState;
  inputRef?: Ref<TextInput>;
  /** Offered when there are no results. */
  fallbackAction?: ReactNode;
}

/** The search box, its filters and the list of parts below them. */
export function PartPicker({ vehicle, state, inputRef, fallbackAction, onSelect }: Props): ReactElement {
  const { search, isIdle } = state;
  const catalogResults = usePartSearch(search, { enabled: !isIdle, vehicle });
  const pendingParts = useOwnPendingParts(search);
  const { data: verifiedParts } = catalogResults;
  const results = {
    ...catalogResults,
    data: verifiedParts && [...differenceBy(pendingParts, verifiedParts, ({ id }) => id), ...verifiedParts],
  };

  const setText = (text: string): void => state.update({ text });
  const selectPart = (part: Part): void => {
    Keyboard.dismiss();
    if (search.text) addRecentSearch(results.correctedText ?? search.text);
    onSelect(part);
  };

  return (
    <>
      <Column gap={10} style={styles.controls}>
        <SearchBox
          ref={inputRef}
          autoFocus
          selectTextOnFocus
          placeholder="Brand, part, size or number"
          aria-label="Search parts"
          value={state.text}
          onChangeText={setText}
        />
        <PickerFilters
          state={state}
          vehicleModel={vehicle.model}
          statusText={isIdle ? "" : formatStatus(results)}
        />
        <ConnectionBanner source={results} />
      </Column>
      {isIdle ? (
        <Suggestions vehicle={vehicle} onSelect={selectPart} onSearch={setText} />
      ) : (
        <SearchResults
          vehicle={vehicle}
          onSelect={selectPart}
          state={state}
          results={results}
          fallbackAction={fallbackAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 12 },
});
