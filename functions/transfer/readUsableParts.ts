import type { Part } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { compact, uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { readDocsByPath } from "../shared/firestore";

/** Reads those of `partIds` that `uid` may log, keyed by id: verified parts and their own submissions. */
export async function readUsableParts(
  uid: string,
  partIds: (string | null)[],
  transaction?: Transaction,
): Promise<Map<string, Part>> {
  const parts = await readDocsByPath<Part>(uniq(compact(partIds)).map(paths.part), transaction);
  return new Map(
    compact(parts)
      .filter((part) => part.status === "verified" || part.submitted_by === uid)
      .map((part) => [part.id, part]),
  );
}
