import { buildBrandId, buildStoredBrand, type Brand } from "@domain/catalog/brand";
import type { Part, PartDetails } from "@domain/catalog/part";
import { countWords, type Vocabulary } from "@domain/catalog/search/vocabulary";
import type { ReviewDecision } from "@domain/moderation/calls";
import { paths } from "@domain/store/paths";
import type { Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { buildVerifiedPart, getClaimPath, type IdentityClaim } from "../catalog/documents";
import { addToVocabulary } from "../catalog/vocabulary";
import { docAt, readDoc } from "../shared/firestore";

async function approvePart(transaction: Transaction, partId: string, details: PartDetails): Promise<Part> {
  if (await readDoc<IdentityClaim>(getClaimPath(details), transaction)) {
    const field = details.part_number ? "part number" : "name";
    throw new HttpsError(
      "already-exists",
      `The catalog already has this brand and ${field}. Merge it, or edit it first.`,
    );
  }
  const brandPath = paths.brand(buildBrandId(details.brand));
  const brand = await readDoc<Brand>(brandPath, transaction);
  const { part, words } = buildVerifiedPart(partId, { ...details, brand: brand?.name ?? details.brand });
  const additions: Vocabulary = new Map();
  countWords(additions, words);

  await addToVocabulary(transaction, additions);
  if (!brand) transaction.create(docAt(brandPath), buildStoredBrand(details.brand));
  transaction.create(docAt(getClaimPath(details)), { part_id: partId } satisfies IdentityClaim);
  transaction.set(docAt(paths.part(partId)), part);
  return part;
}

function rejectPart(transaction: Transaction, part: Part, reason: string): Part {
  const changes = { status: "rejected", reject_reason: reason } as const;
  transaction.update(docAt(paths.part(part.id)), changes);
  return { ...part, ...changes };
}

async function mergePart(transaction: Transaction, partId: string, targetId: string): Promise<Part> {
  const target = await readDoc<Part>(paths.part(targetId), transaction);
  if (target?.status !== "verified")
    throw new HttpsError("failed-precondition", "Merge only into a verified catalog part.");
  transaction.delete(docAt(paths.part(partId)));
  return target;
}

/** Writes the catalog's side of a decision, and returns the part that the submitter's records must now copy. */
export async function applyDecision(
  transaction: Transaction,
  part: Part,
  decision: ReviewDecision,
): Promise<Part> {
  switch (decision.action) {
    case "approve":
      return approvePart(transaction, part.id, decision.details ?? part);
    case "reject":
      return rejectPart(transaction, part, decision.reason);
    case "merge":
      return mergePart(transaction, part.id, decision.target_id);
  }
}
