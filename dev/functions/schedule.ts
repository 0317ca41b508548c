import { expireEvents } from "@functions/events/expireEvents";

const INTERVAL_MS = 60_000;

/** The handler of each scheduled function. */
const JOBS: (() => Promise<unknown>)[] = [expireEvents];

/** The emulator never fires a scheduled function, so a timer calls the same handlers. */
export function startSchedule(): void {
  setInterval(() => {
    for (const job of JOBS) job().catch(console.error);
  }, INTERVAL_MS).unref();
}
