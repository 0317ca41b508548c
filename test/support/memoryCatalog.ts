import type { Category } from "@domain/catalog/categories";
import { matchesFilter, type PartReader } from "@domain/catalog/partFilter";
import {
  countWords,
  mergeVocabulary,
  parseVocabulary,
  type Vocabulary,
} from "@domain/catalog/search/vocabulary";
import { buildVerifiedPart } from "@functions/catalog/documents";

type PartRow = [brand: string, name: string, partNumber?: string | null, category?: Category];

/** An indexed catalog without a database, for unit tests. The keys of `rowsById` become the part ids. */
export function createMemoryCatalog(rowsById: Record<string, PartRow>) {
  const frequencies: Vocabulary = new Map();
  const parts = Object.entries(rowsById).map(
    ([id, [brand, name, part_number = null, category = "other"]]) => {
      const { part, words } = buildVerifiedPart(id, { brand, name, part_number, category, url: null });
      countWords(frequencies, words);
      return part;
    },
  );
  const readParts: PartReader = async (filter, limit) =>
    parts.filter((part) => matchesFilter(part, filter)).slice(0, limit);
  return { parts, readParts, vocabulary: parseVocabulary(mergeVocabulary(null, frequencies)) };
}
