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
import { sendRead, sendWrite } from "./request";

/** For the pages after the first, when a whole list is wanted. */
const BULK_PAGE_SIZE = 300;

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

/** Asks the server only: offline, a plain `getDocs` succeeds with an empty list. */
export async function readPage<Item>(
  matching: Query,
  size = PAGE_SIZE,
  nextSize = size,
): Promise<Page<Item>> {
  const { docs } = await sendRead(() => getDocsFromServer(query(matching, limit(size))));
  const items = docs.map((snapshot) => fromStored<Item>(snapshot.data()));
  if (docs.length < size) return { items };
  return { items, readNext: () => readPage(query(matching, startAfter(docs.at(-1))), nextSize) };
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

/** Reads a whole list. A long one reports its first screenful early, so that it opens as fast as a short one. */
export async function readAll<Item>(matching: Query, onScreenful?: (items: Item[]) => void): Promise<Item[]> {
  let page = await readPage<Item>(matching, PAGE_SIZE, BULK_PAGE_SIZE);
  if (page.readNext) onScreenful?.(page.items);
  const items = [...page.items];
  while (page.readNext) {
    page = await page.readNext();
    items.push(...page.items);
  }
  return items;
}

/** Writes one or more documents, all or none. */
export function commit(build: (batch: WriteBatch) => void): Promise<void> {
  return sendWrite(() => {
    const batch = writeBatch(getServices().firebase.db);
    build(batch);
    return batch.commit();
  });
}
