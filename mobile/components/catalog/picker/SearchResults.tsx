import type { Part } from "@domain/catalog/part";
import { useRelaxedSearch, type PartSearchResults } from "@lib/catalog/usePartSearch";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { RowsSkeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { useScrollReset } from "../../ui/useScrollReset";
import { PartList, type PartSelectionProps } from "./PartList";
import { NO_FILTERS, type PickerState } from "./usePickerState";

function NoResults({
  state: { search, update },
  children,
}: {
  state: PickerState;
  children: ReactNode;
}): ReactElement {
  const relaxed = useRelaxedSearch(search);
  const isFilteredOut = relaxed?.text === search.text;
  const message =
    isFilteredOut || search.text === ""
      ? "Nothing matches with these filters on."
      : `Nothing in the catalog matches “${search.text}”.`;
  return (
    <EmptyState art="magnify-close" title="No parts found" message={message}>
      {relaxed && (
        <Button
          kind="tinted"
          size="small"
          icon="magnify"
          label={isFilteredOut ? "Search without filters" : `Try “${relaxed.text}”`}
          onPress={() => update(isFilteredOut ? NO_FILTERS : { text: relaxed.text })}
        />
      )}
      {children}
    </EmptyState>
  );
}

interface Props extends PartSelectionProps {
  state: PickerState;
  results: PartSearchResults;
  /** Offered when there are no results. */
  fallbackAction?: ReactNode;
}

export function SearchResults({ state, results, fallbackAction, ...selectionProps }: Props): ReactElement {
  const listRef = useScrollReset<Part>(state.search);

  const correction = (
    <Text role="status" aria-live="polite" tone="text2" style={styles.correction}>
      Showing results for <Text variant="strong">{results.correctedText}</Text>
    </Text>
  );
  return (
    <PartList
      {...selectionProps}
      ref={listRef}
      source={results}
      header={results.correctedText ? correction : undefined}
      empty={results.isOutdated ? <RowsSkeleton /> : <NoResults state={state}>{fallbackAction}</NoResults>}
    />
  );
}

const styles = StyleSheet.create({ correction: { paddingBottom: 10 } });
