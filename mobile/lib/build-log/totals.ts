import { useMe } from "@context/session";
import type { BuildTotals } from "@domain/build-log/totals";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { keyBy, noop } from "es-toolkit";
import { query, Timestamp, where, type Unsubscribe } from "firebase/firestore";
import { collectionAt, readAll } from "../data/firestore";
import { listenToQuery, parseSnapshot } from "../data/listenToQuery";
import type { Loadable } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { queryClient } from "../data/queryClient";

/** Keyed by vehicle id. A vehicle whose log has never had an entry is absent. */
export type GarageTotals = Record<string, BuildTotals>;

const GARAGE_TOTALS_KEY = mirroredKey("essential", "garage-totals");

/** `changed_at` is a request time, so two writes can commit in the opposite order. */
const CURSOR_OVERLAP_MS = 1000;

function keyByVehicle(totals: BuildTotals[]): GarageTotals {
  return keyBy(totals, ({ id }) => id);
}

/** The member's private figures. `watchGarageTotals` supplies them, and only `refetch` reads them all. */
export function useGarageTotals(): Loadable<GarageTotals> {
  const { id } = useMe();
  return useQuery({
    queryKey: GARAGE_TOTALS_KEY,
    queryFn: async () => keyByVehicle(await readAll(collectionAt(paths.garageTotals(id)))),
    enabled: false,
  });
}

/** Keeps the cached totals current, reading only the documents that changed since the newest cached one. */
export function watchGarageTotals(uid: string): Unsubscribe {
  const cachedTotals = Object.values(queryClient.getQueryData<GarageTotals>(GARAGE_TOTALS_KEY) ?? {});
  const cursor = Math.max(0, ...cachedTotals.map((totals) => totals.changed_at - CURSOR_OVERLAP_MS));
  return listenToQuery(
    query(collectionAt(paths.garageTotals(uid)), where("changed_at", ">", Timestamp.fromMillis(cursor))),
    (snapshots) => {
      const changed = keyByVehicle(snapshots.map((snapshot) => parseSnapshot(snapshot)));
      queryClient.setQueryData<GarageTotals>(GARAGE_TOTALS_KEY, (totals) => ({ ...totals, ...changed }));
    },
    // The SDK reconnects by itself, and each screen's own reads report connection errors.
    noop,
  );
}
