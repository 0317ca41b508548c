import type { Part } from "@domain/catalog/part";
import { listEqualities, type PartFilter } from "@domain/catalog/partFilter";
import { runSearch, type PartSearch } from "@domain/catalog/search/runSearch";
import { paths } from "@domain/store/paths";
import { query, where, type Query } from "firebase/firestore";
import { collectionAt, readPage, type Page } from "../data/firestore";
import { fetchVocabulary } from "./vocabulary";

export interface SearchPage extends Page<Part> {
  /** Set on the first page if the results are for a corrected spelling. */
  correctedText?: string | null;
}

export function buildPartsQuery(filter: PartFilter): Query {
  return query(
    collectionAt(paths.parts),
    ...listEqualities(filter).map(([field, value]) => where(field, "==", value)),
  );
}

/** The app's `PartReader`. */
export async function readParts(filter: PartFilter, limit: number): Promise<Part[]> {
  return (await readPage<Part>(buildPartsQuery(filter), limit)).items;
}

/** Reads the first page of verified parts that match `search`. */
export async function searchCatalog(search: PartSearch): Promise<SearchPage> {
  const result = await runSearch(search, await fetchVocabulary(), (filter) =>
    readPage<Part>(buildPartsQuery(filter)),
  );
  return result ? { ...result.page, correctedText: result.correctedText } : { items: [] };
}
