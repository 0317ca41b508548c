import { provideServices } from "@context/services";
import { act, renderHook } from "@testing-library/react-native";
import { Refusal } from "@utils/Refusal";
import { delay, noop } from "es-toolkit";
import { pickPhotos, preparePhoto } from "./pickPhotos";
import { usePhotoDraft, type PhotoDraft } from "./usePhotoDraft";

jest.mock("./pickPhotos");
jest.useFakeTimers();

const PHOTO_URL = "https://photos.example.com/1";

let draft: PhotoDraft;

function startPick(pickerResult: Promise<unknown>) {
  jest.mocked(pickPhotos).mockReturnValueOnce(pickerResult);
  draft.pick();
}

const startSlowPick = () => startPick(delay(1000).then(() => [{ uri: "file:///picked.jpg" }]));

async function finishDraft() {
  const urls = draft.finish();
  await act(() => Promise.allSettled([urls, jest.runAllTimersAsync()]));
  return urls;
}

beforeEach(() => {
  provideServices({ media: { upload: async () => PHOTO_URL } });
  jest.mocked(preparePhoto).mockResolvedValue({ uri: "file:///scaled.jpg" });
  draft = renderHook(() => usePhotoDraft("vehicles/1", [], 10)).result.current;
});

test("finish waits for a photo that the picker has not returned yet", async () => {
  startSlowPick();
  await expect(finishDraft()).resolves.toEqual([PHOTO_URL]);
});

test("finish waits for a pick that precedes a cancelled one", async () => {
  startSlowPick();
  startPick(Promise.resolve([]));
  await expect(finishDraft()).resolves.toEqual([PHOTO_URL]);
});

test("finish throws if a photo is rejected while it waits", async () => {
  jest.mocked(preparePhoto).mockRejectedValue(new Refusal("That photo is damaged."));
  startSlowPick();
  await expect(finishDraft()).rejects.toThrow("That photo is damaged.");
});

test("a picker that never returns fails only the first finish", async () => {
  startPick(new Promise(noop));
  await expect(finishDraft()).rejects.toThrow("still loading");
  await expect(finishDraft()).resolves.toEqual([]);
});
