import { provideServices, type Services } from "@context/services";
import { useSession } from "@context/session";
import { changePasswordCall } from "@domain/accounts/credentialCalls";
import { onlineManager } from "@tanstack/react-query";
import { delay } from "es-toolkit";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { queryClient } from "./queryClient";
import { callFunction, REQUEST_TIMEOUT_MS, sendRead, sendWrite } from "./request";

vi.mock("firebase/functions", () => ({ httpsCallable: () => async () => ({ data: { token: "token-a" } }) }));

const sendStalledRequest = () => new Promise(() => {});

beforeEach(() => useSession.setState({ uid: "user-a" }));

afterEach(() => {
  useSession.setState({ uid: null });
  vi.useRealTimers();
  onlineManager.setOnline(true);
});

test("write rejects without sending while offline", async () => {
  onlineManager.setOnline(false);
  const sendRequest = vi.fn(sendStalledRequest);
  await expect(sendWrite(sendRequest)).rejects.toThrow("You're offline — try again");
  expect(sendRequest).not.toHaveBeenCalled();
});

test.each([
  ["read", sendRead, "Check your connection"],
  ["write", sendWrite, "may still go through"],
])("%s times out after 15 seconds", async (_name, runRequest, expectedMessage) => {
  vi.useFakeTimers();
  const onTimeout = vi.fn();
  void runRequest(sendStalledRequest).catch((error) => onTimeout(error.message));

  await vi.advanceTimersByTimeAsync(14_999);
  expect(onTimeout).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(onTimeout).toHaveBeenCalledWith(expect.stringContaining(expectedMessage));
});

describe("after a write has timed out", () => {
  const COMMIT_DELAY_MS = 60_000;

  beforeEach(async () => {
    vi.useFakeTimers();
    await Promise.allSettled([
      sendWrite(() => delay(COMMIT_DELAY_MS)),
      vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
    ]);
    onlineManager.setOnline(false);
  });

  test("its commit invalidates the cached queries", async () => {
    queryClient.setQueryData(["garage"], []);
    await vi.advanceTimersByTimeAsync(COMMIT_DELAY_MS);
    expect(queryClient.getQueryState(["garage"])?.isInvalidated).toBe(true);
  });

  test("an offline retry reports the pending write", async () => {
    await expect(sendWrite(sendStalledRequest)).rejects.toThrow("Your earlier change may still go through");
  });

  test.each([
    ["it commits", () => vi.advanceTimersByTimeAsync(COMMIT_DELAY_MS)],
    ["the user changes", () => useSession.setState({ uid: "user-b" })],
  ])("the pending write is no longer reported once %s", async (_name, applyChange) => {
    await applyChange();
    await expect(sendWrite(sendStalledRequest)).rejects.toThrow(/^You're offline — try again$/);
  });
});

test.each([null, "user-b"])("a callable's result is rejected if the uid has become %j", async (uid) => {
  provideServices({ firebase: {} } as Services);
  const result = callFunction(changePasswordCall, { password: "a new password" });
  useSession.setState({ uid });
  await expect(result).rejects.toThrow("You signed out before that finished.");
});
