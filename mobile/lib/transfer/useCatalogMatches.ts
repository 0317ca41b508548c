import { ONE_OFF_CATALOG_ID } from "@domain/transfer/fields";
import { matchImportRowsCall } from "@domain/transfer/import/calls";
import type { CatalogMatch, MatchQuery } from "@domain/transfer/import/matchPart";
import { CHUNK_SIZES } from "@domain/transfer/limits";
import type { ModRow } from "@domain/transfer/reader/readModList";
import { useQuery } from "@tanstack/react-query";
import { pick, uniqBy } from "es-toolkit";
import { useCallback, useMemo, useState } from "react";
import { call, read } from "../data/request";

export interface CatalogMatches {
  getMatch(row: ModRow): CatalogMatch | null;
  /** 1 once every row has been looked up. */
  progress: number;
  error: Error | null;
  refetch(): Promise<unknown>;
}

function buildQuery(row: ModRow): MatchQuery {
  return pick(row, ["brand", "name", "part_number", "catalog_id"]);
}

function buildRowKey(row: ModRow): string {
  return JSON.stringify(buildQuery(row));
}

/** Looks `rows` up a chunk at a time. Results are kept, so a changed option or a retry asks only for what is new. */
export function useCatalogMatches(rows: ModRow[], model: string): CatalogMatches {
  const [matchesByKey, setMatchesByKey] = useState<ReadonlyMap<string, CatalogMatch | null>>(new Map());
  const distinctRows = useMemo(
    () =>
      uniqBy(
        rows.filter((row) => row.catalog_id !== ONE_OFF_CATALOG_ID),
        buildRowKey,
      ),
    [rows],
  );
  const pendingRows = useMemo(
    () => distinctRows.filter((row) => !matchesByKey.has(buildRowKey(row))),
    [distinctRows, matchesByKey],
  );

  // Storing one chunk's results changes the query key, which requests the next chunk.
  const nextRows = pendingRows.slice(0, CHUNK_SIZES.match);
  const { error, refetch } = useQuery({
    queryKey: ["import-matches", model, nextRows.map(buildRowKey)],
    queryFn: async () => {
      const { matches } = await call(matchImportRowsCall, { model, queries: nextRows.map(buildQuery) }, read);
      const results = nextRows.map((row, index) => [buildRowKey(row), matches[index] ?? null] as const);
      setMatchesByKey((known) => new Map([...known, ...results]));
      return matches;
    },
    enabled: nextRows.length > 0,
    gcTime: 0,
  });

  return {
    getMatch: useCallback((row) => matchesByKey.get(buildRowKey(row)) ?? null, [matchesByKey]),
    progress: pendingRows.length === 0 ? 1 : 1 - pendingRows.length / distinctRows.length,
    error,
    refetch,
  };
}
