import { HANDLE_TAKEN, type NewProfile, type Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "../shared/firestore";

/** Claims `handle` and creates the profile in one transaction. Returns the existing profile on a retry. */
export function createProfile(
  { id }: { id: string },
  { handle, garage_public }: Pick<NewProfile, "handle" | "garage_public">,
): Promise<Profile> {
  return transact(async (transaction) => {
    const existing = await readDoc<Profile>(paths.profile(id), transaction);
    if (existing) return existing;
    if (await readDoc(paths.handle(handle), transaction))
      throw new HttpsError("already-exists", HANDLE_TAKEN);

    const profile: Profile = {
      id,
      handle,
      handle_key: handle.toLowerCase(),
      avatar_url: null,
      bio: null,
      garage_public,
      is_moderator: false,
      suspended: false,
      created_at: Date.now(),
    };
    transaction.create(docAt(paths.handle(handle)), { uid: id });
    const createdAt = Timestamp.fromMillis(profile.created_at);
    transaction.create(docAt(paths.profile(id)), { ...profile, created_at: createdAt });
    transaction.set(docAt(paths.consent(id)), { guidelines_accepted_at: createdAt });
    return profile;
  });
}
