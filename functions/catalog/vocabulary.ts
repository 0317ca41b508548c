import { mergeVocabulary, type StoredVocabulary, type Vocabulary } from "@domain/catalog/search/vocabulary";
import { paths } from "@domain/store/paths";
import type { Transaction } from "firebase-admin/firestore";
import { docAt, readDoc } from "../shared/firestore";

/** Reads and then writes, so it must follow the transaction's other reads and precede its other writes. */
export async function addToVocabulary(transaction: Transaction, additions: Vocabulary): Promise<void> {
  const stored = await readDoc<StoredVocabulary>(paths.vocabulary, transaction);
  const merged = mergeVocabulary(stored, additions);
  if (merged.words !== stored?.words) transaction.set(docAt(paths.vocabulary), merged);
}
