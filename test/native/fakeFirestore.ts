// The read half of the Firestore SDK over DOCUMENTS. Queries apply `==` filters and ignore all other constraints.
import { posix } from "node:path";
import { DOCUMENTS } from "./documents";

type Fields = Record<string, unknown>;
type Filter = (fields: Fields) => boolean;

interface Query {
  path: string;
  filters: Filter[];
}

const metadata = { fromCache: false, hasPendingWrites: false };

function getSnapshot(path: string) {
  return { id: posix.basename(path), metadata, data: () => DOCUMENTS[path] };
}

function runQuery({ path, filters }: Query) {
  const matches = Object.entries(DOCUMENTS).filter(
    ([documentPath, fields]) =>
      posix.dirname(documentPath) === path && filters.every((filter) => filter(fields as Fields)),
  );
  return { metadata, docs: matches.map(([documentPath]) => getSnapshot(documentPath)) };
}

export const fakeFirestore = {
  doc: (_db: unknown, path: string) => ({ path }),
  collection: (_db: unknown, path: string): Query => ({ path, filters: [] }),

  where(field: string, operator: string, value: unknown): Filter {
    return (fields) => operator !== "==" || fields[field] === value;
  },

  query({ path, filters }: Query, ...constraints: unknown[]): Query {
    const addedFilters = constraints.filter(
      (constraint): constraint is Filter => typeof constraint === "function",
    );
    return { path, filters: [...filters, ...addedFilters] };
  },

  getDocFromServer: async ({ path }: { path: string }) => getSnapshot(path),
  getDocsFromServer: async (query: Query) => runQuery(query),
  getCountFromServer: async (query: Query) => ({ data: () => ({ count: runQuery(query).docs.length }) }),

  onSnapshot(query: Query, _options: unknown, onResult: (snapshot: unknown) => void) {
    const timeout = setTimeout(() => onResult(runQuery(query)), 0);
    return () => clearTimeout(timeout);
  },
};
