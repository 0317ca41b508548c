import { isEqual, sortBy } from "es-toolkit";

export type QueryScope = "COLLECTION" | "COLLECTION_GROUP";

interface IndexMode {
  order?: "ASCENDING" | "DESCENDING";
  arrayConfig?: "CONTAINS";
}

export interface IndexField extends IndexMode {
  fieldPath: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: QueryScope;
  fields: [IndexField, ...IndexField[]];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  ttl?: boolean;
  indexes: (IndexMode & { queryScope: QueryScope })[];
}

/** The content of firestore.indexes.json. */
export interface IndexConfig {
  indexes: Index[];
  fieldOverrides: FieldOverride[];
}

/** By collection id, the fields that queries compare only with `==`, `in` or `array-contains`. */
export type EqualityFields = Record<string, string[]>;

const AUTOMATIC_INDEXES: FieldOverride["indexes"] = [
  { order: "ASCENDING", queryScope: "COLLECTION" },
  { order: "DESCENDING", queryScope: "COLLECTION" },
  { arrayConfig: "CONTAINS", queryScope: "COLLECTION" },
];

/** Returns "keys" for "keys.turbo": the entries of a map inherit its settings. */
function getRootField({ fieldPath }: IndexField): string {
  return fieldPath.replace(/\..*/, "");
}

function getFieldSettings(config: IndexConfig, collectionGroup: string, field: IndexField): FieldOverride {
  const fieldPath = getRootField(field);
  const override = config.fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
  );
  return override ?? { collectionGroup, fieldPath, indexes: AUTOMATIC_INDEXES };
}

function toSingleFieldIndex(
  { order, arrayConfig }: IndexField,
  queryScope: QueryScope,
): FieldOverride["indexes"][number] {
  return order ? { order, queryScope } : { arrayConfig, queryScope };
}

/** Firestore serves a query with only equality filters by merging single-field indexes. */
function needsCompositeIndex({ collectionGroup, fields }: Index, equalityFields: EqualityFields): boolean {
  return (
    fields.length > 1 &&
    !fields.every((field) => equalityFields[collectionGroup]?.includes(getRootField(field)))
  );
}

function addSingleFieldIndex(
  config: IndexConfig,
  { collectionGroup, queryScope }: Index,
  field: IndexField,
): IndexConfig {
  const settings = getFieldSettings(config, collectionGroup, field);
  const required = toSingleFieldIndex(field, queryScope);
  if (settings.indexes.some((index) => isEqual(index, required))) return config;
  const fieldOverrides = [
    ...config.fieldOverrides.filter((override) => override !== settings),
    { ...settings, indexes: [...settings.indexes, required] },
  ];
  return { ...config, fieldOverrides: sortBy(fieldOverrides, ["collectionGroup", "fieldPath"]) };
}

/** Returns `config` extended to serve the query that uses `index`, or `config` itself if it already does. */
export function addIndex(config: IndexConfig, index: Index, equalityFields: EqualityFields): IndexConfig {
  if (!needsCompositeIndex(index, equalityFields)) {
    return index.fields.reduce((result, field) => addSingleFieldIndex(result, index, field), config);
  }
  if (config.indexes.some((existing) => isEqual(existing, index))) return config;
  return { ...config, indexes: sortBy([...config.indexes, index], [formatIndex]) };
}

export function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldList = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldList.join(", ")}`;
}
