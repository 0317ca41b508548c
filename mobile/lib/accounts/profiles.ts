import { handleSchema, type Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { query, where } from "firebase/firestore";
import { collectionAt, commit, docAt, readPage } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { cacheOwnProfile } from "./ownProfile";

async function readProfileByHandle(handleKey: string): Promise<Profile | null> {
  const { items } = await readPage<Profile>(
    query(collectionAt(paths.profiles), where("handle_key", "==", handleKey)),
    1,
  );
  return items.find(({ suspended }) => !suspended) ?? null;
}

/** The data is null for an invalid, unknown or suspended `handle`. */
export function useProfileByHandle(handle: string): Loadable<Profile | null> {
  const handleKey = handleSchema.safeParse(handle).data?.toLowerCase();
  return useQuery({
    queryKey: ["profile", handleKey],
    queryFn: () => (handleKey ? readProfileByHandle(handleKey) : null),
    // `garage_public` can change between visits.
    gcTime: 0,
  });
}

export async function updateOwnProfile(
  me: Profile,
  fields: Partial<Pick<Profile, "bio" | "avatar_url">>,
): Promise<void> {
  await commit((batch) => batch.update(docAt(paths.profile(me.id)), fields));
  cacheOwnProfile({ ...me, ...fields });
}
