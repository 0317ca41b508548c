import type { Dismissal, Enforcement } from "@domain/safety/calls";
import type { Report } from "@domain/safety/report";
import { paths } from "@domain/store/paths";
import { HttpsError } from "firebase-functions/https";
import { info } from "firebase-functions/logger";
import { deleteEach } from "../shared/eachPage";
import { collectionAt, docAt, readDoc, transact } from "../shared/firestore";
import { removeReportedContent, type RemovalServices } from "./removeReportedContent";
import { suspendUser } from "./suspensions";

function assertNotOwner(moderatorId: string, ownerId: string | undefined): void {
  if (moderatorId === ownerId) {
    throw new HttpsError("failed-precondition", "Another moderator has to review a report about you.");
  }
}

/** Deletes only `report_ids`, so that a report which the moderator has not seen stays open. */
export async function dismissReports(moderator: { id: string }, { report_ids }: Dismissal): Promise<void> {
  await transact(async (transaction) => {
    for (const report of await transaction.getAll(...report_ids.map((id) => docAt(paths.report(id))))) {
      assertNotOwner(moderator.id, report.get("owner_id"));
      transaction.delete(report.ref);
    }
  });
  info("Reports dismissed", { moderator_id: moderator.id, report_ids });
}

/** Applies `enforcement`, then deletes every report about the target. An interrupted call leaves them open. */
export async function upholdReport(
  services: RemovalServices,
  moderator: { id: string },
  enforcement: Enforcement,
): Promise<void> {
  const report = await readDoc<Report>(paths.report(enforcement.report_id));
  if (!report) throw new HttpsError("aborted", "This report has already been reviewed.");
  const { owner_id, target_path } = report;
  assertNotOwner(moderator.id, owner_id);

  if (enforcement.suspend_owner) await suspendUser(owner_id, enforcement.violation);
  if (enforcement.remove_content) await removeReportedContent(services, report, enforcement.violation);
  await deleteEach(collectionAt(paths.reports).where("target_path", "==", target_path).select());
  info("Report upheld", { moderator_id: moderator.id, owner_id, target_path, ...enforcement });
}
