import type { z } from "zod";

export interface RateLimit {
  calls: number;
  per: "minute" | "hour" | "day";
}

/** What the app and the server agree on about one callable function. */
export interface Call<Input, Output = null> {
  name: string;
  input: z.ZodType<Input>;
  /** For each account. */
  limit: RateLimit;
  /** Carries the answer's type; never set. */
  output?: Output;
}
