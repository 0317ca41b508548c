import { onlineManager } from "@tanstack/react-query";
import { afterEach, expect, test, vi } from "vitest";
import { sendRead, sendWrite } from "./request";

const sendStalledRequest = () => new Promise(() => {});

afterEach(() => {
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
  ["write", sendWrite, "may or may not have gone through"],
])("%s times out after 15 seconds", async (_name, runRequest, expectedMessage) => {
  vi.useFakeTimers();
  const onTimeout = vi.fn();
  void runRequest(sendStalledRequest).catch((error) => onTimeout(error.message));

  await vi.advanceTimersByTimeAsync(14_999);
  expect(onTimeout).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(onTimeout).toHaveBeenCalledWith(expect.stringContaining(expectedMessage));
});
