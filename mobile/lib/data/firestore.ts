import { getServices } from "@context/services";
import { fromStored, PAGE_SIZE } from "@domain/store/documents";
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  writeBatch,
  type CollectionReference,
  type DocumentReference,
  type Query,
  type WriteBatch,
} from "firebase/firestore";
import { restartFirestoreNetwork } from "./firestoreNetwork";
import { sendRead, sendWrite } from "./request";

/** The page size for reading a whole list. */
export const BULK_PAGE_SIZE = 300;

export interface Page<Item> {
  items: Item[];
  /** Absent on the last page, and on a page restored from the offline copy. */
  readNext?: () => Promise<Page<Item>>;
}

export function docAt(path: string): DocumentReference {
  return doc(getServices().firebase.db, path);
}

export function collectionAt(path: string): CollectionReference {
  return collection(getServices().firebase.db, path);
}

export async function readDoc<Document>(path: string): Promise<Document | null> {
  const fields = (await sendRead(() => getDocFromServer(docAt(path)))).data();
  return fields ? fromStored<Document>(fields) : null;
}

/** Reads from the server only: offline, a plain `getDocs` succeeds with an empty list. */
export async function readPage<Item>(
  baseQuery: Query,
  pageSize = PAGE_SIZE,
  nextPageSize = pageSize,
): Promise<Page<Item>> {
  const { docs } = await sendRead(() => getDocsFromServer(query(baseQuery, limit(pageSize))));
  const items = docs.map((snapshot) => fromStored<Item>(snapshot.data()));
  if (docs.length < pageSize) return { items };
  return { items, readNext: () => readPage(query(baseQuery, startAfter(docs.at(-1))), nextPageSize) };
}

/** The same pages with each one's items converted, filtered or looked up. */
export async function mapPage<From, To>(
  { items, readNext }: Page<From>,
  convert: (items: From[]) => To[] | Promise<To[]>,
): Promise<Page<To>> {
  return {
    items: await convert(items),
    readNext: readNext && (async () => mapPage(await readNext(), convert)),
  };
}

/** Returns the items of a page and of every page after it. */
export async function readToEnd<Item>({ items, readNext }: Page<Item>): Promise<Item[]> {
  return readNext ? items.concat(await readToEnd(await readNext())) : items;
}

/** Reads every match. If there is more than one page, `onFirstPage` receives the first before the rest is read. */
export async function readAll<Item>(
  baseQuery: Query,
  onFirstPage?: (items: Item[]) => void,
): Promise<Item[]> {
  const page = await readPage<Item>(baseQuery, PAGE_SIZE, BULK_PAGE_SIZE);
  if (page.readNext) onFirstPage?.(page.items);
  return readToEnd(page);
}

/** Writes one or more documents, all or none. */
export function commit(build: (batch: WriteBatch) => void): Promise<void> {
  return sendWrite(() => {
    const batch = writeBatch(getServices().firebase.db);
    build(batch);
    return batch.commit();
  }, restartFirestoreNetwork);
}
