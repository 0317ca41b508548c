import { getCountFromServer, type Query } from "firebase/firestore";
import { read } from "./request";

/** Counts the documents that `query` matches without downloading them. */
export async function readCount(query: Query): Promise<number> {
  return (await read(() => getCountFromServer(query))).data().count;
}
