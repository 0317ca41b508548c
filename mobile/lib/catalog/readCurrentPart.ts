import type { Part } from "@domain/catalog/part";
import { Refusal } from "@utils/Refusal";
import { readPart } from "../discovery/part";

/** Reads a pending `part` again, because the rules reject a record whose copy of it predates its review. */
export async function readCurrentPart(part: Part): Promise<Part> {
  if (part.status !== "pending") return part;
  const currentPart = await readPart(part.id);
  if (!currentPart) throw new Refusal("This part was just merged or withdrawn. Search for it again.");
  return currentPart;
}
