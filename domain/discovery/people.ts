import { uniqBy } from "es-toolkit";
import type { ProfileSummary } from "../accounts/profile";
import type { BuildSummary } from "./build";
import { matchesHandle } from "./search";

export const MAX_PEOPLE_RESULTS = 4;

type OwnerFields = Pick<BuildSummary, "owner_id" | "owner_handle" | "owner_avatar_url">;

/**
 * Returns `prefixMatches`, then the owners of `builds` whose handles match `terms`. The latter is how
 * "maya" finds boxer_maya, which a prefix query cannot.
 */
export function mergePeopleResults(
  prefixMatches: ProfileSummary[],
  builds: OwnerFields[],
  terms: string[],
): ProfileSummary[] {
  const owners = builds
    .filter(({ owner_handle }) => matchesHandle(owner_handle, terms))
    .map((build) => ({ id: build.owner_id, handle: build.owner_handle, avatar_url: build.owner_avatar_url }));
  return uniqBy([...prefixMatches, ...owners], ({ id }) => id).slice(0, MAX_PEOPLE_RESULTS);
}
