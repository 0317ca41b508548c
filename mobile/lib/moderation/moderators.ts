import type { Profile } from "@domain/accounts/profile";
import { setModeratorRoleCall, type RoleChange } from "@domain/moderation/calls";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { sortBy } from "es-toolkit";
import { query, where } from "firebase/firestore";
import { collectionAt, readAll } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { queryClient } from "../data/queryClient";
import { callFunction } from "../data/request";

const MODERATORS_KEY = ["moderation", "moderators"];

async function readModerators(): Promise<Profile[]> {
  const moderators = await readAll<Profile>(
    query(collectionAt(paths.profiles), where("is_moderator", "==", true)),
  );
  return sortBy(moderators, ["handle_key"]);
}

export function useModerators(): Loadable<Profile[]> {
  return useQuery({ queryKey: MODERATORS_KEY, queryFn: readModerators, staleTime: 0 });
}

export async function setModeratorRole(change: RoleChange): Promise<void> {
  await callFunction(setModeratorRoleCall, change);
  await queryClient.invalidateQueries({ queryKey: MODERATORS_KEY });
}
