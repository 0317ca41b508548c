import { createHash, randomBytes } from "node:crypto";
import { splitFitment } from "@domain/catalog/fitment";
import {
  buildIdentity,
  buildMatchKeys,
  pickPartDetails,
  type PartDetails,
  type StoredPart,
} from "@domain/catalog/part";
import { indexPart } from "@domain/catalog/search/indexPart";
import { paths } from "@domain/store/paths";

const ID_SUFFIX_BYTES = 10;

type Identified = Parameters<typeof buildIdentity>[0];

/** Maps an identity to its verified part. Creating this document is what makes an identity unique. */
export interface IdentityClaim {
  part_id: string;
}

export function hashIdentity(part: Identified): string {
  return createHash("sha256").update(buildIdentity(part)).digest().toString("hex", 0, ID_SUFFIX_BYTES);
}

export function getClaimPath(part: Identified): string {
  return paths.partIdentity(hashIdentity(part));
}

/** Results are in id order, so an id that starts with the name's length ranks "Radiator" before "Radiator Hose Clamp". */
function buildRank(name: string): string {
  return String(splitFitment(name).product.length).padStart(3, "0");
}

export function buildImportedPartId(details: PartDetails): string {
  return `${buildRank(details.name)}-${hashIdentity(details)}`;
}

/** Random, so that another user cannot derive the id of a pending part. */
export function generateSubmittedPartId(details: PartDetails): string {
  return `${buildRank(details.name)}-${randomBytes(ID_SUFFIX_BYTES).toString("hex")}`;
}

/** Returns the document of a verified part, and the words that it contributes to the vocabulary. */
export function buildVerifiedPart(id: string, details: PartDetails): { part: StoredPart; words: string[] } {
  const { keys, words } = indexPart(details);
  const part: StoredPart = {
    id,
    ...pickPartDetails(details),
    ...buildMatchKeys(details),
    status: "verified",
    submitted_by: null,
    reject_reason: null,
    keys,
  };
  return { part, words };
}
