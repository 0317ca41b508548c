import { getFirestore, type Query } from "firebase-admin/firestore";

/** Matches the comments of `uid` on every vehicle, removed ones included. */
export function queryCommentsByAuthor(uid: string): Query {
  return getFirestore().collectionGroup("comments").where("author_id", "==", uid);
}
