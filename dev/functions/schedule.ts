import { finishAccountDeletions } from "@functions/accounts/deletion/deleteAccount";
import { expireEvents } from "@functions/events/expireEvents";
import type { ServerServices } from "@functions/services";
import { finishAbandonedImports } from "@functions/transfer/finishImport";
import { sweepUnusedPhotos } from "../../release/functions/photos/unusedPhotos";

const INTERVAL_MS = 60_000;

/** The emulator never fires a scheduled function, so a timer calls the same handlers. */
export function startSchedule({ media }: ServerServices): void {
  const jobs = [
    expireEvents,
    finishAbandonedImports,
    () => finishAccountDeletions(media),
    () => sweepUnusedPhotos(media),
  ];
  setInterval(() => {
    for (const job of jobs) job().catch(console.error);
  }, INTERVAL_MS).unref();
}
