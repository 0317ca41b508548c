import type { Report } from "@domain/safety/report";
import { VIOLATION_LABELS, type Violation } from "@domain/safety/violations";
import { paths } from "@domain/store/paths";
import { eraseComment } from "../comments/removeComment";
import { cancelEvent } from "../events/cancelEvent";
import { withdrawAnnouncement } from "../events/eventNotifications";
import { sendNotifications, type NotificationDraft } from "../notifications/sendNotifications";
import type { ServerServices } from "../services";
import { docAt } from "../shared/firestore";
import { deleteVehicle } from "../vehicles/deleteVehicle";

export type RemovalServices = Pick<ServerServices, "media" | "push">;

/** Cancels before it redacts, so that the attendees' notification names the event that they joined. */
async function redactEvent(id: string): Promise<void> {
  await cancelEvent(id);
  await docAt(paths.event(id)).update({
    title: "Removed event",
    description: null,
    spot_name: null,
    is_public: false,
  });
  await withdrawAnnouncement(id);
}

async function eraseTarget({ media }: RemovalServices, { target, owner_id }: Report): Promise<unknown> {
  switch (target.type) {
    case "vehicle":
      return deleteVehicle(media, owner_id, target.id);
    case "comment":
      return eraseComment(target);
    case "event":
      return redactEvent(target.id);
    case "profile":
      return docAt(paths.profile(target.id)).update({ bio: null, avatar_url: null });
  }
}

function buildRemovalNotification(report: Report, violation: Violation): NotificationDraft {
  const subjects = {
    vehicle: report.title,
    comment: "your comment",
    event: report.title,
    profile: "your bio and picture",
  };
  return {
    user_id: report.owner_id,
    kind: "content_removed",
    // Not `report.id`: the recipient could match that hash against uids to identify the reporter.
    cause: `${report.target_path}#${report.created_at}`,
    target_type: "policy",
    target_id: "guidelines",
    subject: subjects[report.target.type],
    detail: `Reason: ${VIOLATION_LABELS[violation]}`,
    actor: null,
  };
}

/** Permanently removes the target of `report` and notifies its owner. Idempotent. */
export async function removeReportedContent(
  services: RemovalServices,
  report: Report,
  violation: Violation,
): Promise<void> {
  await eraseTarget(services, report);
  await sendNotifications(services, [buildRemovalNotification(report, violation)]);
}
