import { paths } from "@domain/store/paths";
import { writeEach } from "../shared/eachPage";
import { collectionAt } from "../shared/firestore";

export function markAllNotificationsRead(caller: { id: string }): Promise<void> {
  const unread = collectionAt(paths.notifications)
    .where("user_id", "==", caller.id)
    .where("read", "==", false);
  return writeEach(unread.select(), (batch, { ref }) => batch.update(ref, { read: true }));
}
