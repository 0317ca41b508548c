import { useSession } from "@context/session";
import { createProfileCall, setGarageVisibilityCall } from "@domain/accounts/calls";
import { handleSchema, type NewProfile, type Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { FirebaseError } from "firebase/app";
import { useDebounce } from "use-debounce";
import { readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { call } from "../data/request";

function ownProfileKey(uid: string | null | undefined): QueryKey {
  return mirroredKey("essential", "own-profile", uid);
}

/** Null for an account that has not chosen its handle yet. Screens use `useMe`. */
export function useOwnProfile(): Loadable<Profile | null> {
  const uid = useSession((session) => session.uid);
  return useQuery({
    queryKey: ownProfileKey(uid),
    queryFn: uid ? () => readDoc<Profile>(paths.profile(uid)) : skipToken,
    // A denied request can mean that the account has been suspended.
    meta: { refetchOnDenial: true },
  });
}

export function invalidateOwnProfile(uid: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ownProfileKey(uid) });
}

/** Shows a change that the server has accepted. */
export function rememberOwnProfile(profile: Profile): void {
  queryClient.setQueryData(ownProfileKey(profile.id), profile);
}

export async function createProfile(choices: NewProfile): Promise<void> {
  rememberOwnProfile(await call(createProfileCall, choices));
}

/** The form validates every other input of `createProfile`, so this error is the server's handle policy. */
export function isHandleRejection(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === "functions/invalid-argument";
}

export async function setGarageVisibility(me: Profile, garage_public: boolean): Promise<void> {
  try {
    await call(setGarageVisibilityCall, { garage_public });
    rememberOwnProfile({ ...me, garage_public });
  } catch (error) {
    // A call that timed out may have landed, and the switch must not say private of a public garage.
    void invalidateOwnProfile(me.id);
    throw error;
  }
}

/** Undefined while the handle is malformed, still being typed or being checked. */
export function useHandleIsFree(typed: string): boolean | undefined {
  const handle = handleSchema.safeParse(typed).data;
  const [settled] = useDebounce(handle, 250);
  return useQuery({
    queryKey: ["handle-is-free", handle],
    queryFn:
      handle && handle === settled ? async () => (await readDoc(paths.handle(handle))) === null : skipToken,
    staleTime: 0,
  }).data;
}
