import { z } from "zod";
import type { Call } from "../store/calls";

/** The `details` of the `unauthenticated` error for a token that outlived its account. */
export const ACCOUNT_DELETED = "account-deleted";

export const deleteAccountCall: Call<null> = {
  name: "deleteAccount",
  input: z.null(),
  limit: { calls: 10, per: "hour" },
};
