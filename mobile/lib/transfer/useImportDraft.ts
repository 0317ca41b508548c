import { buildImportEntry } from "@domain/transfer/import/entry";
import { findLoggedEntries } from "@domain/transfer/import/findLoggedEntries";
import type { CatalogMatch } from "@domain/transfer/import/matchPart";
import {
  readModList,
  type ModList,
  type ModRow,
  type ReadOptions,
} from "@domain/transfer/reader/readModList";
import type { Source } from "@domain/transfer/reader/source";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useCompleteLog } from "../build-log/log";
import { finishImport } from "./importParts";
import { useCatalogMatches } from "./useCatalogMatches";

export interface DraftRow {
  id: string;
  row: ModRow;
  match: CatalogMatch | null;
  /** Whether the build already has this part. */
  isLogged: boolean;
  isSelected: boolean;
  isMatchAccepted: boolean;
}

/** A source as the owner has adjusted it in the preview. */
export interface ImportDraft {
  source: Source;
  options: ReadOptions;
  modList: ModList;
  rows: DraftRow[];
  /** The lookup of the rows in the catalog and in the build. Importing must wait until it is done. */
  lookup: { isDone: boolean; progress: number; error: Error | null; retry(): Promise<unknown> };
  updateOptions(changes: ReadOptions): void;
  setSelected(rows: DraftRow[], isSelected: boolean): void;
  setMatchAccepted(rows: DraftRow[], isAccepted: boolean): void;
}

/** The owner's explicit choices, keyed by `DraftRow.id`. */
function useOverrides(): [ReadonlyMap<string, boolean>, (rows: DraftRow[], value: boolean) => void] {
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());
  return [
    overrides,
    (rows, value) =>
      setOverrides((previous) => new Map([...previous, ...rows.map(({ id }) => [id, value] as const)])),
  ];
}

export function useImportDraft(vehicle: Vehicle, source: Source): ImportDraft {
  const [options, setOptions] = useState<ReadOptions>({});
  const [selections, setSelected] = useOverrides();
  const [acceptances, setMatchAccepted] = useOverrides();
  const modList = useMemo(() => readModList(source, options), [source, options]);
  const { getMatch, ...matching } = useCatalogMatches(modList.rows, vehicle);
  const log = useCompleteLog(vehicle);
  // Until this succeeds, `log` may lack the records of an interrupted import, which must count as duplicates.
  const logSync = useQuery({
    queryKey: ["import-log-sync", vehicle.id],
    queryFn: () => finishImport(vehicle),
    gcTime: 0,
  });

  const isMatchingDone = matching.progress === 1;
  const loggedIndexes = useMemo(() => {
    if (!isMatchingDone || !log.data) return null;
    const entries = modList.rows.map((row) => buildImportEntry(row, getMatch(row)?.part.id ?? null));
    return findLoggedEntries(entries, log.data);
  }, [modList, getMatch, isMatchingDone, log.data]);

  const rows = useMemo(
    () =>
      modList.rows.map((row): DraftRow => {
        const id = String(row.index);
        const match = getMatch(row);
        const isLogged = loggedIndexes?.has(row.index) ?? false;
        const isMatchAccepted = match !== null && (acceptances.get(id) ?? match.is_certain);
        return { id, row, match, isLogged, isSelected: selections.get(id) ?? !isLogged, isMatchAccepted };
      }),
    [modList, getMatch, loggedIndexes, selections, acceptances],
  );

  return {
    source,
    options,
    modList,
    rows,
    lookup: {
      isDone: loggedIndexes !== null && logSync.data !== undefined,
      progress: matching.progress,
      error: matching.error ?? logSync.error,
      retry: () => Promise.all([matching.error && matching.refetch(), logSync.refetch()]),
    },
    updateOptions: (changes) => setOptions((previous) => ({ ...previous, ...changes })),
    setSelected,
    setMatchAccepted,
  };
}
