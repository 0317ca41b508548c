import { useMe } from "@context/session";
import type { BuildTotals } from "@domain/build-log/totals";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { keyBy } from "es-toolkit";
import { collectionAt, readAll } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { mirroredKey } from "../data/mirror";

/** The member's private figures by vehicle id. A vehicle with an empty log has none. */
export function useGarageTotals(): Loadable<Record<string, BuildTotals>> {
  const { id } = useMe();
  return useQuery({
    queryKey: mirroredKey("essential", "garage-totals"),
    queryFn: async () =>
      keyBy(await readAll<BuildTotals>(collectionAt(paths.garageTotals(id))), (totals) => totals.id),
  });
}
