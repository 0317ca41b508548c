import { fromStored } from "@domain/store/documents";
import { onlineManager } from "@tanstack/react-query";
import { Refusal } from "@utils/Refusal";
import { onSnapshot, type Query, type QueryDocumentSnapshot, type Unsubscribe } from "firebase/firestore";
import { OFFLINE } from "./problems";
import { REQUEST_TIMEOUT_MS, READ_TIMEOUT_MESSAGE } from "./request";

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
    ? setTimeout(() => onError(new Refusal(READ_TIMEOUT_MESSAGE)), REQUEST_TIMEOUT_MS)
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
