import { paths } from "@domain/store/paths";
import { finishVisibilityChange, setGarageVisibility } from "@functions/accounts/garageVisibility";
import { deliverReviewNotification } from "@functions/moderation/reviewOutbox";
import { deduplicatePushToken } from "@functions/notifications/deduplicatePushToken";
import { handleVehicleChange } from "@functions/vehicles/handleVehicleChange";
import { beforeEach, expect, test } from "vitest";
import { docAt, media, readDoc } from "../support/admin";
import { buildNotificationDraft, readNotifications } from "../support/community";
import { makeMember, createUniqueName, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

// Redelivery of the log, comment, follow, event, avatar and block triggers is tested with those subjects.

let member: Member;

beforeEach(async () => {
  member = await makeMember();
});

test("a redelivered deletion keeps a newer vehicle with the same id", async () => {
  const deletedVehicle = await makeVehicle(member);
  await docAt(paths.vehicle(deletedVehicle.id)).delete();
  await makeVehicle(member, { id: deletedVehicle.id, nickname: "Recreated" });

  await handleVehicleChange(media, { before: deletedVehicle, after: { ...deletedVehicle, deleting: true } });

  expect(await readDoc(paths.vehicle(deletedVehicle.id))).toMatchObject({ nickname: "Recreated" });
});

test("a redelivered change to public does not publish a garage that is private again", async () => {
  const vehicle = await makeVehicle(member);
  await setGarageVisibility(member, { garage_public: false });

  await finishVisibilityChange({ before: { ...member, garage_public: false }, after: member });

  expect(await readDoc(paths.vehicle(vehicle.id))).toMatchObject({ is_public: false });
});

test("a redelivered registration does not take a push token from the device's next user", async () => {
  const nextUser = await makeMember();
  const settings = { push_token: createUniqueName("token") };
  await docAt(paths.settings(member.id)).set(settings);
  await docAt(paths.settings(nextUser.id)).set(settings);

  await deduplicatePushToken({ before: null, after: settings });

  expect(await readDoc(paths.settings(nextUser.id))).toEqual(settings);
});

test("concurrent deliveries of a review notify once", async () => {
  const reviewId = createUniqueName("review");
  await docAt(paths.reviewOutbox(reviewId)).set(buildNotificationDraft(member));

  await Promise.all([deliverReviewNotification({}, reviewId), deliverReviewNotification({}, reviewId)]);

  expect(await readNotifications(member)).toHaveLength(1);
});
