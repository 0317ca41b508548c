import { paths } from "@domain/store/paths";
import { deleteVehicleCall } from "@domain/vehicles/calls";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { deleteVehicle } from "@functions/vehicles/deleteVehicle";
import { handleVehicleChange } from "@functions/vehicles/handleVehicleChange";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { docAt, readDoc } from "../support/admin";
import { clientOf, signedOutClient } from "../support/clients";
import { makeMember, type Member } from "../support/members";
import { makeVehicle } from "../support/vehicles";

const media = { remove: vi.fn(async () => {}), removeDirectory: vi.fn(async () => {}) };

let owner: Member;
let vehicle: Vehicle;

const readStoredVehicle = () => readDoc(paths.vehicle(vehicle.id));

beforeEach(async () => {
  vi.clearAllMocks();
  owner = await makeMember();
  vehicle = await makeVehicle(owner);
});

describe("deleteVehicle", () => {
  test("deletes the owner's vehicle", async () => {
    const client = await clientOf(owner);
    await client.call(deleteVehicleCall, { id: vehicle.id });
    expect(await readStoredVehicle()).toBeNull();
  });

  test("succeeds when it is retried", async () => {
    const client = await clientOf(owner);
    await client.call(deleteVehicleCall, { id: vehicle.id });
    await expect(client.call(deleteVehicleCall, { id: vehicle.id })).resolves.toBeNull();
  });

  test("rejects a stranger", async () => {
    const stranger = await clientOf(await makeMember());
    await expect(stranger.call(deleteVehicleCall, { id: vehicle.id })).rejects.toThrow("Only its owner");
    expect(await readStoredVehicle()).not.toBeNull();
  });

  test("rejects a signed-out caller", async () => {
    await expect(signedOutClient().call(deleteVehicleCall, { id: vehicle.id })).rejects.toThrow("Sign in");
  });

  test("cascades to the log, comments, follows and totals", async () => {
    const { id } = vehicle;
    const follower = await makeMember();
    const dependentPaths = [
      paths.record(id, "a"),
      paths.cost(id, "a"),
      paths.milestone(id, "a"),
      paths.comment(id, "a"),
      paths.follow(follower.id, id),
      paths.totals(owner.id, id),
    ];
    const fields = {
      id: "a",
      vehicle_id: id,
      follower_id: follower.id,
      author_id: follower.id,
      body: "Nice",
      reply_to_id: null,
      part_id: null,
      created_at: new Date(),
    };
    // Triggers skip a vehicle marked `deleting`, so these partial documents do not reach them.
    await docAt(paths.vehicle(id)).firestore.runTransaction(async (transaction) => {
      transaction.update(docAt(paths.vehicle(id)), { deleting: true });
      for (const path of dependentPaths) transaction.set(docAt(path), fields);
    });

    await expect.poll(readStoredVehicle).toBeNull();

    for (const path of dependentPaths) expect(await readDoc(path), path).toBeNull();
  });

  test("removes the vehicle's photos and receipts", async () => {
    await deleteVehicle(media, owner.id, vehicle.id);
    expect(media.removeDirectory.mock.calls).toEqual([
      [`${owner.id}/vehicle/${vehicle.id}`],
      [`${owner.id}/receipt/${vehicle.id}`],
    ]);
  });
});

describe("an update of photo_urls", () => {
  function handlePhotoChange(urlsBefore: string[], urlsAfter: string[]) {
    return handleVehicleChange(media, {
      before: { ...vehicle, photo_urls: urlsBefore },
      after: { ...vehicle, photo_urls: urlsAfter },
    });
  }

  test("removes the photo that is no longer referenced", async () => {
    const keptPath = `${owner.id}/vehicle/${vehicle.id}/kept`;
    const removedPath = `${owner.id}/vehicle/${vehicle.id}/removed`;
    await handlePhotoChange([keptPath, removedPath], [keptPath]);
    expect(media.remove.mock.calls).toEqual([[removedPath]]);
  });

  test("never removes a photo under another uid", async () => {
    await handlePhotoChange([`other-uid/vehicle/${vehicle.id}/photo`], []);
    expect(media.remove).not.toHaveBeenCalled();
  });
});
