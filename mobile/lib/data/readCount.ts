import { getCountFromServer, type Query } from "firebase/firestore";
import { sendRead } from "./request";

/** Counts the documents that `query` matches without downloading them. */
export async function readCount(query: Query): Promise<number> {
  return (await sendRead(() => getCountFromServer(query))).data().count;
}
