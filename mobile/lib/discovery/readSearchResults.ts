import type { Profile } from "@domain/accounts/profile";
import type { FollowableBuild } from "@domain/discovery/build";
import { MAX_PEOPLE_RESULTS } from "@domain/discovery/people";
import { paths } from "@domain/store/paths";
import { sortBy } from "es-toolkit";
import { endAt, FieldPath, orderBy, query, startAt, where } from "firebase/firestore";
import { collectionAt, mapPage, readPage, type Page } from "../data/firestore";
import { addFollowState, readPublicBuilds } from "./readBuilds";

/** Sorts after every character that a handle can contain. */
const PREFIX_END = "~";

/** An `orderBy` would need a composite index per search key, so each page is ranked on the device. */
export async function searchBuilds(uid: string, terms: string[]): Promise<Page<FollowableBuild>> {
  const matches = await readPublicBuilds(
    terms.map((term) => where(new FieldPath("search_keys", term), "==", true)),
  );
  return mapPage(await addFollowState(uid, matches), (builds) =>
    sortBy(builds, [(build) => -build.follower_count]),
  );
}

export async function searchProfiles(handlePrefix: string): Promise<Profile[]> {
  const matches = query(
    collectionAt(paths.profiles),
    orderBy("handle_key"),
    startAt(handlePrefix),
    endAt(handlePrefix + PREFIX_END),
  );
  const { items } = await readPage<Profile>(matches, MAX_PEOPLE_RESULTS);
  return items.filter(({ suspended }) => !suspended);
}
