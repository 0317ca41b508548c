import { useMe } from "@context/session";
import type { Suspension } from "@domain/safety/suspension";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { invalidateOwnProfile } from "../accounts/ownProfile";
import { readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";

/** Reads the user's suspension on mount and on app focus. If it has been lifted, the app unlocks. */
export function useOwnSuspension(): Loadable<Suspension | null> {
  const uid = useMe().id;
  const readSuspension = async (): Promise<Suspension | null> => {
    const suspension = await readDoc<Suspension>(paths.suspension(uid));
    if (!suspension) await invalidateOwnProfile(uid);
    return suspension;
  };
  return useQuery({ queryKey: ["own-suspension"], queryFn: readSuspension, staleTime: 0, gcTime: 0 });
}
