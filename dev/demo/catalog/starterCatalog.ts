import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { Part, PartDetails } from "@domain/catalog/part";
import { paths } from "@domain/store/paths";
import { getClaimPath, type IdentityClaim } from "@functions/catalog/documents";
import { readDoc } from "@functions/shared/firestore";
import type { FeedReader } from "../../../release/scripts/catalog/FeedReader";
import { ROOT } from "../../tools/stack/layout";

export const STARTER_CATALOG_DIRECTORY = join(ROOT, "catalog");

export function readCsvDirectory(directory: string, reader: FeedReader): PartDetails[] {
  return readdirSync(directory)
    .filter((fileName) => /\.csv$/i.test(fileName))
    .flatMap((fileName) => [...reader.readParts(join(directory, fileName))]);
}

/** Reads the seeded part for a row of the starter catalog. */
export async function readStarterPart(brand: string, name: string): Promise<Part> {
  const claim = await readDoc<IdentityClaim>(getClaimPath({ brand, name, part_number: null }));
  const part = claim && (await readDoc<Part>(paths.part(claim.part_id)));
  if (!part) throw new Error(`The starter catalog has no part with brand "${brand}" and name "${name}".`);
  return part;
}
