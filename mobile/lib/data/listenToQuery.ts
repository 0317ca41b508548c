import { fromStored } from "@domain/store/documents";
import { onlineManager } from "@tanstack/react-query";
import { Refusal } from "@utils/Refusal";
import { onSnapshot, type Query, type QueryDocumentSnapshot, type Unsubscribe } from "firebase/firestore";
import { OFFLINE } from "./problems";
import { TIME_LIMIT_MS, TOO_SLOW } from "./request";

/**
 * Calls `onResult` with the server's first result and with every later change. Earlier snapshots come from
 * Firestore's partial cache and are ignored. Listening continues after an offline or timeout error.
 */
export function listenToQuery(
  query: Query,
  onResult: (snapshots: QueryDocumentSnapshot[]) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  let hasServerResult = false;
  const timeout = onlineManager.isOnline()
    ? setTimeout(() => onError(new Refusal(TOO_SLOW)), TIME_LIMIT_MS)
    : setTimeout(() => onError(new Refusal(OFFLINE)), 0);

  const unsubscribe = onSnapshot(
    query,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      hasServerResult ||= !metadata.fromCache;
      if (!hasServerResult) return;
      clearTimeout(timeout);
      onResult(docs);
    },
    (error) => {
      clearTimeout(timeout);
      onError(error);
    },
  );

  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

/** A pending local write has no server timestamps yet, so they are estimated. */
export function parseSnapshot<Document>(snapshot: QueryDocumentSnapshot): Document {
  return fromStored<Document>(snapshot.data({ serverTimestamps: "estimate" }));
}
