import { parseVocabulary, type StoredVocabulary, type Vocabulary } from "@domain/catalog/search/vocabulary";
import { paths } from "@domain/store/paths";
import { HOUR_MS } from "@domain/values/durations";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { readDoc } from "../data/firestore";
import { queryClient } from "../data/queryClient";

const EMPTY_VOCABULARY: Vocabulary = new Map();

/** A stale copy only misses spelling corrections for new words, so it is refreshed rarely. */
const vocabularyQuery = queryOptions({
  queryKey: ["vocabulary"],
  queryFn: async () => parseVocabulary(await readDoc<StoredVocabulary>(paths.vocabulary)),
  staleTime: HOUR_MS,
  gcTime: Infinity,
});

export function fetchVocabulary(): Promise<Vocabulary> {
  return queryClient.ensureQueryData(vocabularyQuery);
}

/** Starts loading the vocabulary, and returns an empty one until it arrives. */
export function useVocabulary(): Vocabulary {
  return useQuery(vocabularyQuery).data ?? EMPTY_VOCABULARY;
}
