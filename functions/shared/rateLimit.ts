import type { RateLimit } from "@domain/store/calls";
import type { Instant } from "@domain/store/documents";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/values/durations";
import { Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "./firestore";

const WINDOW_MS: Record<RateLimit["per"], number> = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };

interface RateLimitCounter {
  used: number;
  renews_at: Instant;
}

/** Increments the fixed-window counter at `path`, or throws `resource-exhausted` if it has reached `calls`. */
export function enforceRateLimit(path: string, { calls, per }: RateLimit): Promise<void> {
  return transact(async (transaction) => {
    const stored = await readDoc<RateLimitCounter>(path, transaction);
    const now = Date.now();
    const { used, renews_at } =
      stored && stored.renews_at > now ? stored : { used: 0, renews_at: now + WINDOW_MS[per] };
    if (used >= calls) {
      throw new HttpsError("resource-exhausted", `The limit is ${calls} per ${per}. Try again later.`);
    }
    transaction.set(docAt(path), { used: used + 1, renews_at: Timestamp.fromMillis(renews_at) });
  });
}
