import { z } from "zod";
import { handleSchema } from "../accounts/profile";
import { PART_LIMITS, partDetailsSchema } from "../catalog/part";
import type { Call } from "../store/calls";
import { idSchema } from "../store/documents";
import { requiredText } from "../values/text";

export const rejectReasonSchema = requiredText(
  PART_LIMITS.reject_reason,
  "Say why, so that it can be corrected",
);

const decisionSchema = z.discriminatedUnion("action", [
  /** `details` replaces what was submitted. */
  z.object({ action: z.literal("approve"), details: partDetailsSchema.optional() }),
  z.object({ action: z.literal("reject"), reason: rejectReasonSchema }),
  z.object({ action: z.literal("merge"), target_id: idSchema }),
]);
export type ReviewDecision = z.output<typeof decisionSchema>;

const reviewSchema = z.object({
  part_id: idSchema,
  /** The version that the moderator saw. The review is refused if the submitter has changed the part since. */
  submitted_at: z.number(),
  decision: decisionSchema,
});
export type Review = z.output<typeof reviewSchema>;

export const reviewPartCall: Call<Review> = {
  name: "reviewPart",
  input: reviewSchema,
  limit: { calls: 120, per: "minute" },
};

const roleChangeSchema = z.object({ handle: handleSchema, is_moderator: z.boolean() });
export type RoleChange = z.output<typeof roleChangeSchema>;

export const setModeratorRoleCall: Call<RoleChange> = {
  name: "setModeratorRole",
  input: roleChangeSchema,
  limit: { calls: 20, per: "minute" },
};
