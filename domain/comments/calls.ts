import { z } from "zod";
import type { Call } from "../store/calls";
import { idSchema } from "../store/documents";
import type { CommentKey } from "./comment";

export const removeCommentCall: Call<CommentKey> = {
  name: "removeComment",
  input: z.object({ vehicle_id: idSchema, id: idSchema }),
  limit: { calls: 60, per: "minute" },
};
