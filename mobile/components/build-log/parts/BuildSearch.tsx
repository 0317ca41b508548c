import { GUTTER } from "@constants/layout";
import { RECORD_STATE_STYLES } from "@constants/recordStates";
import { createRecordSearch, filterByState } from "@domain/build-log/partList";
import type { RecordState } from "@domain/build-log/record";
import { vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { useCompleteLog } from "@lib/build-log/log";
import { useMemo, useState, type ReactElement } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useDebounce } from "use-debounce";
import { ChipChoice } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { SearchBox } from "../../ui/InputBox";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { ConnectionBanner } from "../../ui/Notice";
import { PushedHeader, Screen } from "../../ui/Screen";
import { optionsOf } from "../../ui/options";
import { useScrollReset } from "../../ui/useScrollReset";
import type { SectionRow } from "../../vehicles/section";
import { createCategoryRows, createUnfittedRows } from "./recordRows";

const SEARCH_DEBOUNCE_MS = 100;

/** Searches the records of one vehicle in memory, so it also works offline. */
export function BuildSearch({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const source = useCompleteLog(vehicle);
  const log = source.data;
  const [input, setInput] = useState("");
  const [state, setState] = useState<RecordState | null>(null);
  // Not `useDeferredValue`: FlashList changes its layouts during render, so that render must not be interruptible.
  const [query] = useDebounce(input, SEARCH_DEBOUNCE_MS);

  const searchRecords = useMemo(() => createRecordSearch(log?.records ?? []), [log]);
  const rows = useMemo(() => {
    if (!log) return undefined;
    const matches = state ? filterByState(searchRecords(query), state) : searchRecords(query);
    return [
      ...createCategoryRows(log, filterByState(matches, "installed")),
      ...createUnfittedRows(log, matches),
    ];
  }, [log, searchRecords, query, state]);
  const listRef = useScrollReset<SectionRow>(`${state}:${query}`);

  const stateOptions = optionsOf(RECORD_STATE_STYLES).filter(({ value }) =>
    log?.records.some((record) => record.state === value),
  );

  return (
    <Screen>
      <PushedHeader title="Search this build" subtitle={vehicleName(vehicle)} />
      <Column gap={12} style={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}>
        <ConnectionBanner source={source} />
        <SearchBox
          autoFocus
          placeholder="Brand, name, number or note"
          value={input}
          onChangeText={setInput}
        />
        {stateOptions.length > 1 && (
          <ChipChoice
            label="State"
            options={[{ value: null, label: "All" }, ...stateOptions]}
            value={state}
            onChange={setState}
          />
        )}
      </Column>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <List
          ref={listRef}
          source={{ ...source, data: rows }}
          getItemType={(row) => row.type}
          renderItem={(row) => row.element}
          empty={
            <EmptyState
              art="magnify"
              title="No part matches"
              message="Try fewer words, a brand or a category."
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
