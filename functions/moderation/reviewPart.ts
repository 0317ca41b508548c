import type { PartRecord } from "@domain/build-log/record";
import type { Part, SubmittedPart } from "@domain/catalog/part";
import type { Review, ReviewDecision } from "@domain/moderation/calls";
import type { NotificationKind } from "@domain/notifications/notification";
import { paths } from "@domain/store/paths";
import { HttpsError } from "firebase-functions/https";
import { linkRecordsToPart, readPartRecords } from "../catalog/partRecords";
import type { NotificationDraft, NotificationServices } from "../notifications/sendNotifications";
import { readDoc, transact } from "../shared/firestore";
import { applyDecision } from "./decisions";
import { assertModerator } from "./moderatorRole";
import { deliverReviewNotification, enqueueReviewNotification } from "./reviewOutbox";

const NOTIFICATION_KINDS: Record<ReviewDecision["action"], NotificationKind> = {
  approve: "part_approved",
  reject: "part_rejected",
  merge: "part_merged",
};

/** A rejected part is corrected from its vehicle, so that is what its notification opens. */
function selectTarget(
  part: Part,
  [record]: PartRecord[],
): Pick<NotificationDraft, "target_type" | "target_id"> {
  return part.status === "rejected" && record
    ? { target_type: "vehicle", target_id: record.vehicle_id }
    : { target_type: "part", target_id: part.id };
}

/** Updates the catalog and every record of the part in one transaction. Of concurrent reviews, only the first commits. */
export async function reviewPart(
  services: NotificationServices,
  moderator: { id: string },
  { part_id, submitted_at, decision }: Review,
): Promise<void> {
  const reviewId = `${part_id}_${submitted_at}`;
  await transact(async (transaction) => {
    await assertModerator(transaction, moderator.id);
    const submitted = await readDoc<SubmittedPart>(paths.part(part_id), transaction);
    if (submitted?.status !== "pending")
      throw new HttpsError("aborted", "This part has already been reviewed or withdrawn.");
    if (submitted.submitted_at !== submitted_at) {
      throw new HttpsError("aborted", "Its submitter has changed this part. Review it again.");
    }

    const records = await readPartRecords(transaction, part_id);
    const reviewed = await applyDecision(transaction, submitted, decision);
    linkRecordsToPart(transaction, records, reviewed);
    enqueueReviewNotification(transaction, reviewId, {
      ...selectTarget(reviewed, records),
      user_id: submitted.submitted_by,
      kind: NOTIFICATION_KINDS[decision.action],
      cause: reviewId,
      subject: `${reviewed.brand} ${reviewed.name}`,
      detail: reviewed.reject_reason,
      actor: null,
    });
  });
  await deliverReviewNotification(services, reviewId);
}
