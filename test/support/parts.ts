import type { Part, PartDetails } from "@domain/catalog/part";
import { addVerifiedParts } from "@functions/catalog/CatalogWriter";
import "./admin";
import { createUniqueName } from "./members";

/** A part of a brand that no other test uses. */
export function buildPartDetails(overrides: Partial<PartDetails> = {}): PartDetails {
  return {
    brand: createUniqueName("Brand"),
    name: "Street Coilovers",
    category: "suspension",
    part_number: null,
    url: null,
    ...overrides,
  };
}

/** Adds a verified part to the catalog, as an import would. */
export async function makePart(overrides: Partial<PartDetails> = {}): Promise<Part> {
  const [part] = await addVerifiedParts([buildPartDetails(overrides)]);
  return part as Part;
}
