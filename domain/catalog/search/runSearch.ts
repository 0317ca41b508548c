import { uniq } from "es-toolkit";
import type { Category } from "../categories";
import type { Part } from "../part";
import type { PartFilter, PartReader } from "../partFilter";
import { listPhraseKeys, planSearch } from "./planSearch";
import { dropBaseModel } from "./vehicleWords";
import type { Vocabulary } from "./vocabulary";

export interface PartSearch {
  text: string;
  brandId?: string | null;
  category?: Category | null;
  /** Restricts the results to parts that name this vehicle model. */
  model?: string | null;
}

interface PlannedQuery {
  filter: PartFilter;
  correctedText: string | null;
}

/** The plans of `search.text`, each combined with the search's filters. */
export function planQueries(search: PartSearch, vocabulary: Vocabulary): PlannedQuery[] {
  const modelKeys = listPhraseKeys(dropBaseModel(search.model ?? ""), vocabulary);
  return planSearch(search.text, vocabulary).map(({ keys, correctedText }) => ({
    filter: { keys: uniq([...keys, ...modelKeys]), brand_id: search.brandId, category: search.category },
    correctedText,
  }));
}

/**
 * Returns the first page of the first plan that has results, or null if none has. The plans run in sequence,
 * so a search reads at most one page of documents.
 */
export async function runSearch<Page extends { items: unknown[] }>(
  search: PartSearch,
  vocabulary: Vocabulary,
  readPage: (filter: PartFilter) => Promise<Page>,
): Promise<{ page: Page; correctedText: string | null } | null> {
  for (const { filter, correctedText } of planQueries(search, vocabulary)) {
    const page = await readPage(filter);
    if (page.items.length > 0) return { page, correctedText };
  }
  return null;
}

/** The first `limit` results of a search, for callers that do not paginate. */
export async function searchParts(
  search: PartSearch,
  vocabulary: Vocabulary,
  readParts: PartReader,
  limit: number,
): Promise<Part[]> {
  const result = await runSearch(search, vocabulary, async (filter) => ({
    items: await readParts(filter, limit),
  }));
  return result?.page.items ?? [];
}
