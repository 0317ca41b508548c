import type { Part } from "@domain/catalog/part";
import { listEqualities, type PartFilter } from "@domain/catalog/partFilter";
import { paths } from "@domain/store/paths";
import { Filter } from "firebase-admin/firestore";
import { collectionAt, readDocs } from "../shared/firestore";

/** The server's `PartReader`. It returns verified parts only. */
export function readParts(filter: PartFilter, limit: number): Promise<Part[]> {
  const conditions = listEqualities(filter).map(([field, value]) => Filter.where(field, "==", value));
  return readDocs<Part>(
    collectionAt(paths.parts)
      .where(Filter.and(...conditions))
      .limit(limit),
  );
}
