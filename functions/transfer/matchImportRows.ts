import type { Brand } from "@domain/catalog/brand";
import { parseVocabulary, type StoredVocabulary } from "@domain/catalog/search/vocabulary";
import { MAX_FILTER_VALUES } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import type { MatchRequest } from "@domain/transfer/import/calls";
import {
  buildMatch,
  listBrandKeys,
  matchPart,
  type CatalogMatch,
  type MatchQuery,
} from "@domain/transfer/import/matchPart";
import { chunk, uniq } from "es-toolkit";
import { readParts } from "../catalog/readParts";
import { collectionAt, readDoc, readDocs } from "../shared/firestore";
import { readUsableParts } from "./readUsableParts";

async function readCandidateBrands(queries: MatchQuery[]): Promise<Brand[]> {
  const results = await Promise.all(
    chunk(uniq(queries.flatMap(listBrandKeys)), MAX_FILTER_VALUES).map((keys) =>
      readDocs<Brand>(collectionAt(paths.brands).where("keys", "array-contains-any", keys)),
    ),
  );
  return results.flat();
}

export async function matchImportRows(
  caller: { id: string },
  { vehicle, queries }: MatchRequest,
): Promise<{ matches: (CatalogMatch | null)[] }> {
  const [partsById, brands, storedVocabulary] = await Promise.all([
    readUsableParts(
      caller.id,
      queries.map((query) => query.catalog_id),
    ),
    readCandidateBrands(queries),
    readDoc<StoredVocabulary>(paths.vocabulary),
  ]);
  const context = { brands, vocabulary: parseVocabulary(storedVocabulary), readParts, vehicle };
  const matches = await Promise.all(
    queries.map((query) => {
      const exportedPart = partsById.get(query.catalog_id ?? "");
      return exportedPart ? buildMatch(exportedPart, true) : matchPart(query, context);
    }),
  );
  return { matches };
}
