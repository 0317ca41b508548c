import { createEditFilter, type EditFilter } from "@domain/store/editFilter";
import { useState } from "react";

/** A `createEditFilter` for `document` as it was when the form opened. */
export function useEditFilter<Document extends object>(
  document: Document | undefined,
  linkedKeys?: readonly (keyof Document)[],
): EditFilter<Document> {
  const [pickEdits] = useState(() => createEditFilter(document, linkedKeys));
  return pickEdits;
}
