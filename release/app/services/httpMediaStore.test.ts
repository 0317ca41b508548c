import { Refusal } from "@utils/Refusal";
import { delay } from "es-toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createHttpMediaStore, IDLE_TIMEOUT_MS, type PutFile } from "./httpMediaStore";

const BASE_URL = "https://photos.example.com";
const PHOTO_PATH = "uid/avatar/one";

function createStore(putFile: PutFile) {
  return createHttpMediaStore(BASE_URL, { currentUser: null }, putFile);
}

function uploadPhoto(putFile: PutFile, onProgress?: (fraction: number) => void) {
  return createStore(putFile).upload({ uri: "file" }, PHOTO_PATH, onProgress);
}

const putFileSlowly: PutFile = async (_file, _url, { onProgress }) => {
  for (const fraction of [0.3, 0.6, 1]) {
    await delay(IDLE_TIMEOUT_MS - 1);
    onProgress(fraction);
  }
  return { status: 204, body: "" };
};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("an upload that keeps making progress does not time out", async () => {
  const upload = uploadPhoto(putFileSlowly);
  await vi.runAllTimersAsync();
  expect(await upload).toBe(`${BASE_URL}/${PHOTO_PATH}`);
});

test("an upload reports its progress", async () => {
  const onProgress = vi.fn();
  await Promise.all([uploadPhoto(putFileSlowly, onProgress), vi.runAllTimersAsync()]);
  expect(onProgress.mock.calls.flat()).toEqual([0.3, 0.6, 1]);
});

test("a stalled upload is aborted", async () => {
  const putFile = vi.fn<PutFile>(() => new Promise(() => undefined));
  await Promise.all([
    expect(uploadPhoto(putFile)).rejects.toThrow("The connection stalled"),
    vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS),
  ]);
  expect(putFile.mock.lastCall?.[2].signal.aborted).toBe(true);
});

test.each<[string, PutFile]>([
  ["a connection reset", () => Promise.reject(new Error("ECONNRESET"))],
  ["a gateway error page", async () => ({ status: 502, body: "<html>" })],
  ["a captive portal page", async () => ({ status: 200, body: "<html>" })],
])("%s rejects with a user-facing message", async (_name, putFile) => {
  const error = await uploadPhoto(putFile).catch((reason: unknown) => reason);
  expect(error).toBeInstanceOf(Refusal);
  expect(error).toHaveProperty("message", "Photos can't be reached right now. Try again.");
});

test("address ignores the host in a stored URL", () => {
  const address = createStore(vi.fn()).address(`https://other.example.com/${PHOTO_PATH}`, "card");
  expect(address).toBe(`${BASE_URL}/${PHOTO_PATH}?size=card`);
});
