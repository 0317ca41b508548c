import { ONE_OFF_CATALOG_ID } from "@domain/transfer/fields";
import { matchImportRowsCall } from "@domain/transfer/import/calls";
import type { CatalogMatch, MatchQuery } from "@domain/transfer/import/matchPart";
import { CHUNK_SIZES } from "@domain/transfer/limits";
import type { ModRow } from "@domain/transfer/reader/readModList";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useQuery } from "@tanstack/react-query";
import { pick } from "es-toolkit";
import { useCallback, useId, useMemo, useState } from "react";
import { callFunction, sendRead } from "../data/request";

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

/** Looks `rows` up a chunk at a time. Results are kept, so a changed option or a retry asks only for what is new. */
export function useCatalogMatches(rows: ModRow[], { year, model }: Vehicle): CatalogMatches {
  const [matchesByKey, setMatchesByKey] = useState<ReadonlyMap<string, CatalogMatch | null>>(new Map());
  // Keeps a reopened preview from joining a request whose results go to the previous one.
  const instanceId = useId();
  const keysByRow = useMemo(() => {
    const matchableRows = rows.filter((row) => row.catalog_id !== ONE_OFF_CATALOG_ID);
    return new Map(matchableRows.map((row) => [row, JSON.stringify(buildQuery(row))]));
  }, [rows]);
  const pendingLookups = [...keysByRow].filter(([, key]) => !matchesByKey.has(key));

  // Storing one chunk's results changes the query key, which requests the next chunk.
  const nextLookups = pendingLookups.slice(0, CHUNK_SIZES.match);
  const request = { vehicle: { year, model }, queries: nextLookups.map(([row]) => buildQuery(row)) };
  const { error, refetch } = useQuery({
    queryKey: ["import-matches", instanceId, request],
    queryFn: async () => {
      const { matches } = await callFunction(matchImportRowsCall, request, sendRead);
      const results = nextLookups.map(([, key], index) => [key, matches[index] ?? null] as const);
      setMatchesByKey((known) => new Map([...known, ...results]));
      return matches;
    },
    enabled: nextLookups.length > 0,
    gcTime: 0,
  });

  return {
    getMatch: useCallback(
      (row) => matchesByKey.get(keysByRow.get(row) ?? "") ?? null,
      [matchesByKey, keysByRow],
    ),
    progress: pendingLookups.length === 0 ? 1 : 1 - pendingLookups.length / keysByRow.size,
    error,
    refetch,
  };
}
