import { expect, test } from "vitest";
import { buildPushPayload } from "./push";

const FIELDS = { subject: "Foghorn", detail: "Details", actor_handle: "kenji", target_id: "id1" };

test.each([
  ["follow", "vehicle", "@kenji followed Foghorn", "/vehicles/id1"],
  ["comment", "vehicle", "@kenji commented on Foghorn", "/vehicles/id1?section=comments"],
  ["reply", "vehicle", "@kenji replied to your comment", "/vehicles/id1?section=comments"],
  ["part_approved", "part", "Your part was approved", "/parts/id1"],
  ["part_rejected", "vehicle", "Your part was not verified", "/vehicles/id1"],
  ["event_new", "event", "@kenji is hosting Foghorn", "/events/id1"],
  ["event_cancelled", "event", "Foghorn was cancelled", "/events/id1"],
] as const)("a %s push about a %s reads %j and opens %s", (kind, target_type, title, route) => {
  expect(buildPushPayload({ ...FIELDS, kind, target_type })).toMatchObject({ title, route });
});

test("a review push names the part and the reason", () => {
  const fields = { ...FIELDS, subject: "OLM spoiler", detail: "No part number" };
  expect(buildPushPayload({ ...fields, kind: "part_rejected", target_type: "part" }).body).toBe(
    "OLM spoiler\nNo part number",
  );
});
