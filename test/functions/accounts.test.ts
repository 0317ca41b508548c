import { createProfileCall, setGarageVisibilityCall } from "@domain/accounts/calls";
import type { Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { createProfile } from "@functions/accounts/createProfile";
import { setGarageVisibility } from "@functions/accounts/garageVisibility";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { collectionAt, docAt, readDoc, readDocs } from "../support/admin";
import { clientOf, signedOutClient } from "../support/clients";
import { makeLogin, makeMember, createUniqueName } from "../support/members";
import { makeVehicle } from "../support/vehicles";

async function readPublicFlags(ownerId: string) {
  const vehicles = await readDocs<Vehicle>(collectionAt(paths.vehicles).where("owner_id", "==", ownerId));
  return vehicles.map((vehicle) => vehicle.is_public);
}

describe("createProfile", () => {
  const buildInput = (handle: string) =>
    ({ handle, garage_public: false, accepted_guidelines: true }) as const;

  test("records when the guidelines were accepted", async () => {
    const client = await clientOf(await makeLogin());
    const { id, created_at } = await client.call(createProfileCall, buildInput(createUniqueName()));
    expect(await readDoc(paths.consent(id))).toEqual({ guidelines_accepted_at: created_at });
  });

  test("requires accepting the guidelines", async () => {
    const client = await clientOf(await makeLogin());
    const input = { ...buildInput(createUniqueName()), accepted_guidelines: false as true };
    await expect(client.call(createProfileCall, input)).rejects.toThrow("Agree to the guidelines");
  });

  test.each([
    ["sh1t_driver", "against our guidelines"],
    ["wrenchfolio_help", "Wrenchfolio staff"],
  ])("applies the handle policy to %s", async (handle, expectedMessage) => {
    const client = await clientOf(await makeLogin());
    await expect(client.call(createProfileCall, buildInput(handle))).rejects.toThrow(expectedMessage);
  });

  test("stores the handle and the garage visibility", async () => {
    const login = await makeLogin();
    const client = await clientOf(login);
    const handle = createUniqueName("Ben_");
    await client.call(createProfileCall, buildInput(`@${handle}`));
    expect(await readDoc(paths.profile(login.id))).toMatchObject({ handle, garage_public: false });
  });

  test("ignores is_moderator in the input", async () => {
    const client = await clientOf(await makeLogin());
    const input = { ...buildInput(createUniqueName()), is_moderator: true };
    expect(await client.call(createProfileCall, input)).toMatchObject({ is_moderator: false });
  });

  test("returns the existing profile on a second call", async () => {
    const member = await makeMember();
    const client = await clientOf(member);
    expect(await client.call(createProfileCall, buildInput(createUniqueName()))).toMatchObject({
      handle: member.handle,
    });
  });

  test("rejects another user's handle in a different letter case", async () => {
    const { handle } = await makeMember();
    const client = await clientOf(await makeLogin());
    await expect(client.call(createProfileCall, buildInput(handle.toUpperCase()))).rejects.toThrow(
      "That handle is taken",
    );
  });

  test.each([
    ["ab", "at least 3"],
    ["a".repeat(21), "at most 20"],
    ["a/b/c", "letters, digits and underscores"],
  ])("rejects the malformed handle %j", async (handle, expectedMessage) => {
    const client = await clientOf(await makeLogin());
    await expect(client.call(createProfileCall, buildInput(handle))).rejects.toThrow(expectedMessage);
  });

  test("rejects a signed-out caller", async () => {
    await expect(signedOutClient().call(createProfileCall, buildInput(createUniqueName()))).rejects.toThrow(
      "Sign in",
    );
  });

  test("assigns a handle to exactly one of several concurrent callers", async () => {
    const handle = createUniqueName();
    const requests = [handle, handle.toUpperCase(), handle].map((spelling) =>
      createProfile({ id: createUniqueName() }, buildInput(spelling)),
    );
    const results = await Promise.allSettled(requests);
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });
});

describe("setGarageVisibility", () => {
  test("updates the caller's vehicles before it returns", async () => {
    const owner = await makeMember();
    await Promise.all([makeVehicle(owner), makeVehicle(owner)]);
    const client = await clientOf(owner);
    await client.call(setGarageVisibilityCall, { garage_public: false });
    expect(await readPublicFlags(owner.id)).toEqual([false, false]);
  });

  test("leaves another user's vehicles unchanged", async () => {
    const owner = await makeMember();
    await makeVehicle(owner);
    const stranger = await clientOf(await makeMember());
    await stranger.call(setGarageVisibilityCall, { garage_public: false });
    expect(await readPublicFlags(owner.id)).toEqual([true]);
  });

  test("rejects a signed-out caller", async () => {
    await expect(signedOutClient().call(setGarageVisibilityCall, { garage_public: true })).rejects.toThrow(
      "Sign in",
    );
  });

  test("keeps vehicles consistent with the profile under concurrent calls", async () => {
    const owner = await makeMember();
    await Promise.all(range(3).map(() => makeVehicle(owner)));
    await Promise.all(
      [false, true, false].map((garage_public) => setGarageVisibility(owner, { garage_public })),
    );
    const profile = await readDoc<Profile>(paths.profile(owner.id));
    expect(await readPublicFlags(owner.id)).toEqual(Array(3).fill(profile?.garage_public));
  });

  test("a trigger completes an interrupted call", async () => {
    const owner = await makeMember();
    await makeVehicle(owner);
    await docAt(paths.profile(owner.id)).update({ garage_public: false });
    await expect.poll(() => readPublicFlags(owner.id)).toEqual([false]);
  });
});
