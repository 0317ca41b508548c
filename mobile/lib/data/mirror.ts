import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey, type Query, type QueryKey } from "@tanstack/react-query";
import { MirrorStore, wipeMirrors, type Tier } from "./MirrorStore";
import { PROVISIONAL, queryClient, showEarly } from "./queryClient";

const MIRRORED = "mirrored";
queryClient.setQueryDefaults([MIRRORED], { gcTime: Infinity });

/** A query under this key is kept on the device, and is there after a cold start with no network. */
export function mirroredKey(tier: Tier, ...key: QueryKey): QueryKey {
  return [MIRRORED, tier, ...key];
}

type Store = MirrorStore<{ key: QueryKey; data: unknown }>;

const openedAt = new Map<string, number>();
let stopMirroring: (() => void) | undefined;
let lastStep = Promise.resolve();

/** Storage work runs in turn. A full or broken device costs the offline copy, never the app. */
function inTurn(step: () => Promise<void>): Promise<void> {
  lastStep = lastStep
    .then(step)
    .catch((error: unknown) => console.warn("The offline copy is unavailable", error));
  return lastStep;
}

async function restore(store: Store, tier: Tier): Promise<void> {
  for (const entry of await store.load(tier)) {
    const { key, data } = entry.value;
    // A corrupt entry can still be valid JSON.
    if (!Array.isArray(key)) continue;
    openedAt.set(hashKey(key), entry.openedAt);
    showEarly(key, data);
  }
}

function firstPageOnly(data: unknown): unknown {
  const paged = typeof data === "object" && data !== null && "pages" in data && data.pages;
  return Array.isArray(paged) ? { pages: paged.slice(0, 1), pageParams: [null] } : data;
}

function save(store: Store, { queryKey: key, queryHash, state }: Query): void {
  if (state.data === undefined) return;
  const content = { value: { key, data: firstPageOnly(state.data) }, openedAt: openedAt.get(queryHash) ?? 0 };
  void inTurn(() => store.save(key[1] as Tier, queryHash, content));
}

function keepMirroring(store: Store): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const query: Query = event.query;
    if (query.queryKey[0] !== MIRRORED) return;
    const opened =
      event.type === "observerAdded" && query.getObserversCount() === 1 && query.queryKey[1] === "log";
    const answered =
      event.type === "updated" && event.action.type === "success" && query.state.dataUpdatedAt > PROVISIONAL;
    if (opened) openedAt.set(query.queryHash, Date.now());
    if (opened || answered) save(store, query);
  });
}

/**
 * Forgets whoever used the app before, and restores this user's copy. It resolves once the lists are
 * back; the build logs follow, so that a large garage starts as fast as a small one.
 */
export function switchMirror(uid: string | null): Promise<void> {
  const store: Store | null = uid ? new MirrorStore(AsyncStorage, uid) : null;
  stopMirroring?.();
  const listsRestored = inTurn(async () => {
    stopMirroring?.();
    queryClient.clear();
    openedAt.clear();
    await wipeMirrors(AsyncStorage, uid);
    if (!store) return;
    stopMirroring = keepMirroring(store);
    await Promise.all([restore(store, "essential"), restore(store, "browsing")]);
  });
  if (store) void inTurn(() => restore(store, "log"));
  return listsRestored;
}

/** Resolves once all that the device holds is in the query cache. */
export function mirrorRestored(): Promise<void> {
  return lastStep;
}
