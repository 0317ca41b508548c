import { isEqual, pickBy } from "es-toolkit";

export type EditFilter<Document> = <Fields extends Partial<Document>>(fields: Fields) => Partial<Fields>;

/**
 * Returns a function that drops the fields equal to those of `original`, so that a save does not revert what
 * another device has written since. `linkedKeys` are only valid together: an edit to one keeps them all.
 *
 * A key that one call keeps is kept by every later call, because a save can commit after its timeout.
 */
export function createEditFilter<Document extends object>(
  original: Document | undefined,
  linkedKeys: readonly (keyof Document)[] = [],
): EditFilter<Document> {
  const editedKeys = new Set<PropertyKey>();
  return (fields) => {
    for (const key of Object.keys(fields) as (keyof Document)[]) {
      if (!isEqual(fields[key], original?.[key])) editedKeys.add(key);
    }
    if (linkedKeys.some((key) => editedKeys.has(key))) {
      for (const key of linkedKeys) editedKeys.add(key);
    }
    return pickBy(fields, (_value, key) => editedKeys.has(key));
  };
}
