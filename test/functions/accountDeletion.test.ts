import { randomUUID } from "node:crypto";
import { createProfileCall } from "@domain/accounts/calls";
import { RECENT_SIGN_IN_MS } from "@domain/accounts/credentialCalls";
import { ACCOUNT_DELETED, deleteAccountCall } from "@domain/accounts/deletion";
import { CODES_PER_ADDRESS } from "@domain/accounts/emailCode";
import { paths } from "@domain/store/paths";
import { getAddressRateLimitPath, requestEmailCode } from "@functions/accounts/credentials/requestEmailCode";
import { createAccountDeletionFunctions } from "@functions/accounts/deletion";
import { finishAccountDeletions } from "@functions/accounts/deletion/deleteAccount";
import { eraseUserData } from "@functions/accounts/deletion/eraseUserData";
import { suspendUser } from "@functions/safety/suspensions";
import { doc, setDoc } from "firebase/firestore";
import { getAuth } from "firebase-admin/auth";
import type { CallableFunction, CallableRequest } from "firebase-functions/https";
import { describe, expect, test } from "vitest";
import { deleteAccountAndWait, runFinalPass } from "../support/accountDeletion";
import { docAt, media, readDoc } from "../support/admin";
import { clientOf, signedOutClient } from "../support/clients";
import { createComment } from "../support/community";
import { storeEvent } from "../support/events";
import { mailbox } from "../support/mail";
import { makeLogin, makeMember, createUniqueName } from "../support/members";
import { findDocumentsContaining } from "../support/scanDatabase";
import { makeVehicle } from "../support/vehicles";

describe("deleteAccount", () => {
  test("rejects a signed-out caller", async () => {
    await expect(signedOutClient().call(deleteAccountCall, null)).rejects.toThrow("Sign in");
  });

  test("rejects a sign-in that is not recent", async () => {
    const { id } = await makeMember();
    const functions = createAccountDeletionFunctions({ media, mail: mailbox });
    const callable = functions[deleteAccountCall.name] as CallableFunction<null, unknown>;
    const token = { uid: id, auth_time: (Date.now() - RECENT_SIGN_IN_MS) / 1000 - 1 };
    const request = { auth: { token }, data: null } as CallableRequest<null>;
    await expect(callable.run(request)).rejects.toThrow("confirm it's you");
  });

  test("deletes an account without a profile", async () => {
    const login = await makeLogin();
    await (await clientOf(login)).call(deleteAccountCall, null);
    await runFinalPass(login.id);
    expect(await findDocumentsContaining(login.id)).toEqual([]);
  });

  test("deletes a suspended account with its withheld comments", async () => {
    const user = await makeMember();
    const { id, vehicle_id } = await createComment(user, await makeVehicle(await makeMember()));
    await suspendUser(user.id, "spam");
    await expect.poll(() => readDoc(paths.withheldComment(user.id, vehicle_id, id))).not.toBeNull();
    await deleteAccountAndWait(user);
    await runFinalPass(user.id);
    expect(await findDocumentsContaining(user.id, user.handle)).toEqual([]);
  });

  test.each([
    ["deletes", true],
    ["keeps", false],
  ])("%s the address's code counter if emailVerified=%s", async (_outcome, emailVerified) => {
    const login = await makeLogin();
    await getAuth().updateUser(login.id, { emailVerified });
    await requestEmailCode(mailbox, login.email);
    await (await clientOf(login)).call(deleteAccountCall, null);
    const counter = await readDoc(getAddressRateLimitPath(login.email, CODES_PER_ADDRESS[0]));
    expect(counter === null).toBe(emailVerified);
  });
});

describe("a token that outlives its account", () => {
  test("cannot create a new profile", async () => {
    const client = await deleteAccountAndWait(await makeMember());
    const input = { handle: createUniqueName(), garage_public: true, accepted_guidelines: true } as const;
    await expect(client.call(createProfileCall, input)).rejects.toThrow("has been deleted");
  });

  test("cannot write a document", async () => {
    const user = await makeMember();
    const { db } = await deleteAccountAndWait(user);
    const write = setDoc(doc(db, paths.settings(user.id)), { push_token: "token" });
    await expect(write).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("learns from a retry that the deletion succeeded", async () => {
    const client = await deleteAccountAndWait(await makeMember());
    await expect(client.call(deleteAccountCall, null)).rejects.toMatchObject({ details: ACCOUNT_DELETED });
  });
});

describe("recovery", () => {
  test("the trigger deletes the Auth user if the callable stopped after its commit", async () => {
    const { id, handle } = await makeMember();
    await docAt(paths.profile(id)).delete();
    await docAt(paths.accountDeletion(id)).create({ handle, requested_at: new Date() });
    await expect.poll(() => readDoc(paths.handle(handle))).toBeNull();
    await expect(getAuth().getUser(id)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  test("a pass resumes after an earlier one failed midway", async () => {
    const user = await makeMember();
    await makeVehicle(user);
    await docAt(paths.profile(user.id)).delete();
    const failingMedia = { ...media, removeDirectory: () => Promise.reject(new Error("store unavailable")) };
    await expect(eraseUserData(failingMedia, user.id, user.handle)).rejects.toThrow("store unavailable");
    await eraseUserData(media, user.id, user.handle);
    expect(await findDocumentsContaining(user.id, user.handle)).toEqual([]);
  });

  test("the job stays until requests in flight have timed out", async () => {
    const user = await makeMember();
    await deleteAccountAndWait(user);
    await finishAccountDeletions(media);
    expect(await readDoc(paths.accountDeletion(user.id))).not.toBeNull();
  });

  test("the final pass erases what a request in flight wrote after the first", async () => {
    const user = await makeMember();
    await deleteAccountAndWait(user);
    await storeEvent(user, { is_public: false });
    await runFinalPass(user.id);
    expect(await findDocumentsContaining(user.id, user.handle)).toEqual([]);
  });

  test("the final pass keeps the data of the handle's next owner", async () => {
    const user = await makeMember();
    await deleteAccountAndWait(user);
    const successor = await makeMember({ handle: user.handle });
    const replyFields = { reply_to_id: randomUUID(), reply_to_handle: user.handle };
    const reply = await createComment(await makeMember(), await makeVehicle(successor), replyFields);
    await runFinalPass(user.id);
    expect(await readDoc(paths.handle(user.handle))).toEqual({ uid: successor.id });
    expect(await readDoc(paths.comment(reply.vehicle_id, reply.id))).toMatchObject(replyFields);
  });
});
