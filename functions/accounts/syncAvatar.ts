import type { Profile } from "@domain/accounts/profile";
import { photoDirectories } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import type { Query, Transaction } from "firebase-admin/firestore";
import { queryCommentsByAuthor } from "../comments/queryCommentsByAuthor";
import type { MediaCleaner } from "../services";
import { removeDroppedPhotos } from "../shared/droppedPhotos";
import { collectionAt, readDoc } from "../shared/firestore";
import { syncField } from "../shared/syncField";
import type { Change } from "../shared/triggers";

/** Maps each field that copies a profile's `avatar_url` to the documents that hold it. */
function queryAvatarCopies(uid: string): Record<string, Query> {
  return {
    owner_avatar_url: collectionAt(paths.vehicles).where("owner_id", "==", uid),
    author_avatar_url: queryCommentsByAuthor(uid),
    actor_avatar_url: collectionAt(paths.notifications).where("actor_id", "==", uid),
    host_avatar_url: collectionAt(paths.events).where("host_id", "==", uid),
    user_avatar_url: collectionAt(paths.attendances).where("user_id", "==", uid),
  };
}

/** Propagates a changed `avatar_url` to its denormalized copies, then deletes the previous photo. */
export async function syncAvatar(media: MediaCleaner, { before, after }: Change<Profile>): Promise<void> {
  if (!before || !after || before.avatar_url === after.avatar_url) return;
  const readAvatarUrl = async (transaction?: Transaction): Promise<string | null | undefined> =>
    (await readDoc<Profile>(paths.profile(after.id), transaction))?.avatar_url;

  await Promise.all(
    Object.entries(queryAvatarCopies(after.id)).map(([field, query]) =>
      syncField(query, field, readAvatarUrl),
    ),
  );
  await removeDroppedPhotos(
    media,
    photoDirectories.avatar(after.id),
    [before.avatar_url],
    [await readAvatarUrl()],
  );
}
