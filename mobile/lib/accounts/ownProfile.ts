import { useSession } from "@context/session";
import { createProfileCall, setGarageVisibilityCall } from "@domain/accounts/calls";
import { handleSchema, type NewProfile, type Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { readDoc } from "../data/firestore";
import { hasErrorCode } from "../data/hasErrorCode";
import type { Loadable } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { callFunction } from "../data/request";

function getOwnProfileKey(uid: string | null | undefined): QueryKey {
  return mirroredKey("essential", "own-profile", uid);
}

/** Null for an account that has not chosen its handle yet. Screens use `useMe`. */
export function useOwnProfile(): Loadable<Profile | null> {
  const uid = useSession((session) => session.uid);
  return useQuery({
    queryKey: getOwnProfileKey(uid),
    queryFn: uid ? () => readDoc<Profile>(paths.profile(uid)) : skipToken,
    // A denied request can mean that the account has been suspended.
    meta: { refetchOnDenial: true },
  });
}

export function invalidateOwnProfile(uid: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getOwnProfileKey(uid) });
}

/** Stores `profile` in the query cache after a successful write. */
export function cacheOwnProfile(profile: Profile): void {
  queryClient.setQueryData(getOwnProfileKey(profile.id), profile);
}

export async function createProfile(choices: NewProfile): Promise<void> {
  cacheOwnProfile(await callFunction(createProfileCall, choices));
}

/** The form validates every other input of `createProfile`, so this error is the server's handle policy. */
export function isHandleRejection(error: unknown): boolean {
  return hasErrorCode(error, "functions/invalid-argument");
}

export async function setGarageVisibility(me: Profile, garage_public: boolean): Promise<void> {
  try {
    await callFunction(setGarageVisibilityCall, { garage_public });
    cacheOwnProfile({ ...me, garage_public });
  } catch (error) {
    // A call that timed out may have committed, so the cached `garage_public` can be wrong.
    void invalidateOwnProfile(me.id);
    throw error;
  }
}

/** Undefined while the handle is malformed, still being typed or being checked. */
export function useIsHandleAvailable(input: string): boolean | undefined {
  const handle = handleSchema.safeParse(input).data;
  const [debouncedHandle] = useDebounce(handle, 250);
  return useQuery({
    queryKey: ["handle-is-free", handle],
    queryFn:
      handle && handle === debouncedHandle
        ? async () => (await readDoc(paths.handle(handle))) === null
        : skipToken,
    staleTime: 0,
  }).data;
}
