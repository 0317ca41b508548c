import { isGarageVisible, type Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { collectionAt, docAt, readDoc, transact } from "../shared/firestore";
import type { Change } from "../shared/triggers";

const BATCH_SIZE = 200;

/** Brings some vehicles in line with the profile, which it re-reads so that a later change always wins. */
function syncVisibilityBatch(uid: string): Promise<number> {
  return transact(async (transaction) => {
    const isPublic = isGarageVisible(await readDoc<Profile>(paths.profile(uid), transaction));
    const staleVehicles = await transaction.get(
      collectionAt(paths.vehicles)
        .where("owner_id", "==", uid)
        .where("is_public", "==", !isPublic)
        .select()
        .limit(BATCH_SIZE),
    );
    for (const { ref } of staleVehicles.docs) transaction.update(ref, { is_public: isPublic });
    return staleVehicles.size;
  });
}

/** Sets `is_public` on every vehicle of `uid` to the current visibility of its garage. */
export async function syncVehicleVisibility(uid: string): Promise<void> {
  while ((await syncVisibilityBatch(uid)) > 0);
}

/**
 * The profile goes first: from then on the rules refuse a new vehicle with the old visibility,
 * so once the sweep finds none that differs, none can appear.
 */
export async function setGarageVisibility(
  { id }: Profile,
  { garage_public }: Pick<Profile, "garage_public">,
): Promise<void> {
  await docAt(paths.profile(id)).update({ garage_public });
  await syncVehicleVisibility(id);
}

/** Sweeps after a suspension starts or ends, and completes the sweep of an interrupted `setGarageVisibility`. */
export async function finishVisibilityChange({ before, after }: Change<Profile>): Promise<void> {
  if (before && after && isGarageVisible(before) !== isGarageVisible(after))
    await syncVehicleVisibility(after.id);
}
