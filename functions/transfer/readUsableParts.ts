import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { compact, uniq } from "es-toolkit";
import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { contentOf, docAt } from "../shared/firestore";

/** Reads those of `partIds` that `uid` may log, keyed by id: verified parts and their own submissions. */
export async function readUsableParts(
  uid: string,
  partIds: (string | null)[],
  transaction?: Transaction,
): Promise<Map<string, Part>> {
  const references = uniq(compact(partIds)).map((id) => docAt(paths.part(id)));
  const snapshots = references.length > 0 ? await (transaction ?? getFirestore()).getAll(...references) : [];
  return new Map(
    compact(snapshots.map((snapshot) => contentOf<Part>(snapshot)))
      .filter((part) => part.status === "verified" || part.submitted_by === uid)
      .map((part) => [part.id, part]),
  );
}
