import { z } from "zod";
import type { Call } from "../store/calls";

export const markAllNotificationsReadCall: Call<null> = {
  name: "markAllNotificationsRead",
  input: z.null(),
  limit: { calls: 20, per: "minute" },
};
