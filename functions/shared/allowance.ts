import type { RateLimit } from "@domain/store/calls";
import type { Instant } from "@domain/store/documents";
import { Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { docAt, readDoc, transact } from "./firestore";

const WINDOW_MS: Record<RateLimit["per"], number> = { minute: 60_000, hour: 3_600_000, day: 86_400_000 };

interface Allowance {
  used: number;
  renews_at: Instant;
}

/** Counts one use in the document at `path`, and refuses once the limit is reached. */
export function spendAllowance(path: string, { calls, per }: RateLimit): Promise<void> {
  return transact(async (transaction) => {
    const stored = await readDoc<Allowance>(path, transaction);
    const now = Date.now();
    const { used, renews_at } =
      stored && stored.renews_at > now ? stored : { used: 0, renews_at: now + WINDOW_MS[per] };
    if (used >= calls) {
      throw new HttpsError("resource-exhausted", `The limit is ${calls} per ${per}. Try again later.`);
    }
    transaction.set(docAt(path), { used: used + 1, renews_at: Timestamp.fromMillis(renews_at) });
  });
}
