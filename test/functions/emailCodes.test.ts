import { requestEmailCodeCall, signInWithEmailCodeCall } from "@domain/accounts/credentialCalls";
import { CODES_PER_ADDRESS, MAX_CODE_ATTEMPTS } from "@domain/accounts/emailCode";
import { createCredentialFunctions } from "@functions/accounts/credentials";
import { consumeCode, getCodePath } from "@functions/accounts/credentials/emailCodes";
import { getAddressRateLimitPath, requestEmailCode } from "@functions/accounts/credentials/requestEmailCode";
import { RecipientRejectedError, type MailSender } from "@functions/shared/MailSender";
import { range } from "es-toolkit";
import { signInWithCustomToken } from "firebase/auth";
import { doc, getDoc } from "firebase/firestore";
import type { CallableFunction, CallableRequest } from "firebase-functions/https";
import { beforeEach, describe, expect, test } from "vitest";
import { docAt, readDoc } from "../support/admin";
import { clientOf, signedOutClient } from "../support/clients";
import {
  createEmailAddress,
  expireCode,
  getWrongCode,
  issueCode,
  mailbox,
  readLatestCode,
  resetSignedOutRateLimits,
} from "../support/mail";
import { makeMember, createUniqueName } from "../support/members";

const [HOURLY_LIMIT, DAILY_LIMIT] = CODES_PER_ADDRESS;

let email: string;

const requestCode = (address = email) => signedOutClient().call(requestEmailCodeCall, { email: address });
const submitCode = (code: string) =>
  signedOutClient().call(signInWithEmailCodeCall, { email, code, allow_sign_up: true });
const createFailingMailSender = (error: Error): MailSender => ({ send: () => Promise.reject(error) });

async function submitWrongCodes(code: string, count: number) {
  for (let attempt = 0; attempt < count; attempt++)
    await expect(submitCode(getWrongCode(code))).rejects.toThrow();
}

beforeEach(async () => {
  email = createEmailAddress();
  await resetSignedOutRateLimits();
});

describe("requestEmailCode", () => {
  test("mails a code that signs in", async () => {
    await requestCode();
    const { token } = await submitCode(await readLatestCode(email));
    const { user } = await signInWithCustomToken(signedOutClient().auth, token);
    expect(user).toMatchObject({ email, emailVerified: true });
  });

  test("normalizes the address", async () => {
    await requestCode(` ${email.toUpperCase()} `);
    expect(await mailbox.readMessages(email)).toHaveLength(1);
  });

  test.each(["", "maya", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
    "rejects the address %j",
    async (address) => {
      await expect(requestCode(address)).rejects.toMatchObject({ code: "functions/invalid-argument" });
    },
  );

  test("responds identically with and without an account", async () => {
    const member = await makeMember();
    expect([await requestCode(member.email), await requestCode(email)]).toEqual([null, null]);
  });

  test("stores only a salted hash", async () => {
    await requestCode();
    expect(await readDoc(getCodePath(email))).toEqual({
      salt: expect.any(Buffer),
      hash: expect.any(Buffer),
      attempt_count: 0,
      expires_at: expect.any(Number),
    });
  });

  test("sets a lifetime of 10 minutes", async () => {
    await requestCode();
    const snapshot = await docAt(getCodePath(email)).get();
    const lifetimeSeconds = snapshot.get("expires_at").seconds - Number(snapshot.updateTime?.seconds);
    expect(Math.round(lifetimeSeconds / 60)).toBe(10);
  });

  test("stores the code where its own recipient cannot read it", async () => {
    const member = await makeMember();
    await requestCode(member.email);
    const { db } = await clientOf(member);
    await expect(getDoc(doc(db, getCodePath(member.email)))).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("invalidates the previous code", async () => {
    const previousCode = await issueCode(email);
    await requestCode();
    await expect(submitCode(previousCode)).rejects.toThrow("isn't right");
  });

  test("limits the codes per address per hour", async () => {
    for (let count = 0; count < HOURLY_LIMIT.calls; count++) await requestCode();
    await expect(requestCode()).rejects.toThrow("The limit is 5 per hour");
  });

  test("limits the codes per address per day", async () => {
    await docAt(getAddressRateLimitPath(email, DAILY_LIMIT)).set({
      used: DAILY_LIMIT.calls,
      renews_at: new Date(Date.now() + 60_000),
    });
    await expect(requestCode()).rejects.toThrow("The limit is 10 per day");
  });

  test("limits the requests of each caller separately", async () => {
    const callable = createCredentialFunctions({ send: async () => {} })[
      requestEmailCodeCall.name
    ] as CallableFunction<unknown, unknown>;
    const requestCodeFrom = (forwardedFor: string) =>
      callable.run({
        data: { email: createEmailAddress() },
        rawRequest: { get: () => forwardedFor },
      } as unknown as CallableRequest);
    const caller = createUniqueName();

    for (let count = 0; count < requestEmailCodeCall.limit.calls; count++) await requestCodeFrom(caller);

    await expect(requestCodeFrom(caller)).rejects.toThrow("The limit is 30 per hour");
    await expect(requestCodeFrom(createUniqueName())).resolves.toBeUndefined();
  });

  test("reports a rejected recipient as a problem with the address", async () => {
    await expect(
      requestEmailCode(createFailingMailSender(new RecipientRejectedError()), email),
    ).rejects.toThrow("Check it for typos");
  });

  describe("during a mail outage", () => {
    const failRequest = () =>
      expect(requestEmailCode(createFailingMailSender(new Error("Simulated outage")), email)).rejects.toThrow(
        "We can't send email right now",
      );

    test("keeps the previous code valid", async () => {
      const code = await issueCode(email);
      await failRequest();
      await expect(submitCode(code)).resolves.toHaveProperty("token");
    });

    test("does not count toward the address's limit", async () => {
      await failRequest();
      expect(await readDoc(getAddressRateLimitPath(email, HOURLY_LIMIT))).toMatchObject({ used: 0 });
    });
  });
});

describe("a code", () => {
  test("that is wrong is rejected with the number of remaining attempts", async () => {
    await expect(submitCode(getWrongCode(await issueCode(email)))).rejects.toThrow("You have 4 more tries");
  });

  test("is accepted on the fifth attempt", async () => {
    const code = await issueCode(email);
    await submitWrongCodes(code, MAX_CODE_ATTEMPTS - 1);
    await expect(submitCode(code)).resolves.toHaveProperty("token");
  });

  test("is rejected after five wrong attempts", async () => {
    const code = await issueCode(email);
    await submitWrongCodes(code, MAX_CODE_ATTEMPTS);
    await expect(submitCode(code)).rejects.toThrow("Too many wrong tries");
  });

  test("is compared at most five times under parallel attempts", async () => {
    const wrongCode = getWrongCode(await issueCode(email));
    const errorCodes = await Promise.all(
      range(12).map(() => consumeCode(email, wrongCode).catch((error) => error.code)),
    );
    expect(errorCodes.filter((code) => code === "invalid-argument")).toHaveLength(MAX_CODE_ATTEMPTS);
  });

  test("is rejected on its second use", async () => {
    const code = await issueCode(email);
    await submitCode(code);
    await expect(submitCode(code)).rejects.toThrow("expired");
  });

  test("is accepted once under parallel attempts", async () => {
    const code = await issueCode(email);
    const results = await Promise.allSettled(range(4).map(() => consumeCode(email, code)));
    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  test("is rejected after it expires", async () => {
    const code = await issueCode(email);
    await expireCode(email);
    await expect(submitCode(code)).rejects.toThrow("expired");
  });

  test("is rejected for a different address", async () => {
    await expect(submitCode(await issueCode(createEmailAddress()))).rejects.toThrow("expired");
  });

  test.each(["", "12345", "1234567", "12345a"])("with the format %j is rejected", async (code) => {
    await expect(submitCode(code)).rejects.toThrow("Enter all 6 digits");
  });
});
