import { fromStored } from "@domain/store/documents";
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from "firebase-admin/firestore";

export function docAt(path: string): DocumentReference {
  return getFirestore().doc(path);
}

export function collectionAt(path: string): CollectionReference {
  return getFirestore().collection(path);
}

export function transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
  return getFirestore().runTransaction(work);
}

export function contentOf<Document>(snapshot: DocumentSnapshot | undefined): Document | null {
  const fields = snapshot?.data();
  return fields ? fromStored<Document>(fields) : null;
}

export async function readDoc<Document>(path: string, transaction?: Transaction): Promise<Document | null> {
  return contentOf<Document>(await (transaction ? transaction.get(docAt(path)) : docAt(path).get()));
}

export async function readDocs<Document>(query: Query, transaction?: Transaction): Promise<Document[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => fromStored<Document>(snapshot.data()));
}

/** Reads `documentPaths` in one request. The result is in the same order, with null for a missing document. */
export async function readDocsByPath<Document>(
  documentPaths: string[],
  transaction?: Transaction,
): Promise<(Document | null)[]> {
  // `getAll` rejects an empty list.
  if (documentPaths.length === 0) return [];
  const snapshots = await (transaction ?? getFirestore()).getAll(...documentPaths.map(docAt));
  return snapshots.map(contentOf<Document>);
}

export async function countDocs(query: Query, transaction: Transaction): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}
