import { paths } from "@domain/store/paths";
import { dayOf } from "@domain/values/days";
import { findDuplicateParts } from "@functions/catalog/findDuplicateParts";
import { submitPart } from "@functions/catalog/submitPart";
import { reviewPart } from "@functions/moderation/reviewPart";
import { docAt } from "@functions/shared/firestore";
import { readVehicle } from "@functions/vehicles/readVehicle";
import { Timestamp } from "firebase-admin/firestore";
import type { Demo } from "../Demo";
import type { BuilderId } from "../builders";
import { SUBMISSIONS, type DemoSubmission } from "./submissions";

const MODERATOR_ID: BuilderId = "sam";

async function seedSubmission(demo: Demo, submission: DemoSubmission, recordId: string): Promise<void> {
  const { vehicleId, part, costCents, daysAgo, decision } = submission;
  const vehicle = await readVehicle(vehicleId);
  if (!vehicle) throw new Error(`The demo has no vehicle "${vehicleId}".`);

  const submitter = { id: vehicle.owner_id, handle: vehicle.owner_handle };
  const submittedAt = demo.daysAgo(daysAgo);
  const details = { part_number: null, url: null, ...part };
  const { duplicates } = await findDuplicateParts(submitter, { ...details, excluded_part_id: null });
  const result = await submitPart(submitter, {
    vehicle_id: vehicleId,
    record_id: recordId,
    details,
    install: {
      state: "installed",
      installed_on: dayOf(new Date(submittedAt)),
      cost_cents: costCents,
      notes: null,
    },
    dismissed_part_ids: duplicates.map((duplicate) => duplicate.part.id),
  });
  if ("duplicates" in result) throw new Error(`The submission "${part.name}" was refused as a duplicate.`);

  const timestamp = Timestamp.fromMillis(submittedAt);
  await docAt(paths.part(result.part_id)).update({ submitted_at: timestamp });
  await docAt(paths.record(vehicleId, recordId)).update({
    created_at: timestamp,
    state_changed_at: timestamp,
  });
  if (decision)
    await reviewPart(
      {},
      { id: MODERATOR_ID },
      { part_id: result.part_id, submitted_at: submittedAt, decision },
    );
}

/** Must run before the build log step, which recounts the vehicles. */
export async function seedSubmissions(demo: Demo): Promise<void> {
  for (const [index, submission] of SUBMISSIONS.entries())
    await seedSubmission(demo, submission, `submission-${index}`);
}
