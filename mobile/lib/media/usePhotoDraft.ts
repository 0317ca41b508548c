import { getServices, type PhotoFile } from "@context/services";
import { countOf } from "@domain/values/numbers";
import { Refusal } from "@utils/Refusal";
import { isEqual, noop, withTimeout } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import type { ImagePickerAsset } from "expo-image-picker";
import { useEffect, useState } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { describeProblem } from "../data/problems";
import { requireOnline } from "../data/request";
import { pickPhotos, preparePhoto } from "./pickPhotos";

const PICK_TIMEOUT_MS = 15_000;
const PICK_TIMEOUT_MESSAGE = "Your photos are still loading. Wait for them, or save again to leave them out.";

export interface DraftPhoto {
  id: string;
  /** Set once it is in the store. */
  url?: string;
  /** Set for a photo picked in this form, once it is scaled down. */
  file?: PhotoFile;
  progress?: number;
  /** Why its upload failed. */
  failure?: string;
}

/** The photos of one form. Each uploads as soon as it is picked. */
export interface PhotoDraft {
  photos: DraftPhoto[];
  limit: number;
  changed: boolean;
  /** One message for each rejected asset of the latest pick. */
  pickErrors: string[];
  permissionDenied: boolean;
  pick(): void;
  retry(id: string): void;
  remove(id: string): void;
  move(id: string, position: number): void;
  /** Retries failed uploads, awaits all uploads and returns the URLs in order. Throws if a photo fails. */
  finish(): Promise<string[]>;
  /** Deletes the uploads that `finish` has not returned. */
  abandon(): void;
}

function createDraft(directory: string, savedUrls: string[], limit: number): StoreApi<PhotoDraft> {
  const { media } = getServices();
  const unreferencedUrls = new Set<string>();
  let pendingWork: Promise<unknown> = Promise.resolve();
  let pendingPicks: Promise<unknown> = Promise.resolve();

  return createStore<PhotoDraft>((set, get) => {
    const setPhotos = (photos: DraftPhoto[]): void =>
      set({
        photos,
        changed: !isEqual(
          photos.map(({ id }) => id),
          savedUrls,
        ),
      });
    const findPhoto = (id: string): DraftPhoto | undefined => get().photos.find((photo) => photo.id === id);
    const getOtherPhotos = (id: string): DraftPhoto[] => get().photos.filter((photo) => photo.id !== id);
    const updatePhoto = (id: string, change: Partial<DraftPhoto>): void =>
      setPhotos(get().photos.map((photo) => (photo.id === id ? { ...photo, ...change } : photo)));
    const trackWork = (work: Promise<unknown>): void => void (pendingWork = Promise.all([pendingWork, work]));

    async function uploadPhoto(id: string): Promise<void> {
      const file = findPhoto(id)?.file;
      if (!file) return;
      updatePhoto(id, { failure: undefined, progress: 0 });
      try {
        requireOnline();
        const url = await media.upload(file, `${directory}/${id}`, (progress) =>
          updatePhoto(id, { progress }),
        );
        unreferencedUrls.add(url);
        updatePhoto(id, { url });
      } catch (error) {
        updatePhoto(id, { failure: describeProblem(error) });
      }
    }

    /** Decodes one photo at a time, since ten at once would exhaust a phone's memory. */
    async function addAssets(assets: ImagePickerAsset[]): Promise<void> {
      const picked = assets.map((asset) => ({ id: randomUUID(), asset }));
      const replacedPhotos = limit === 1 && picked.length > 0 ? get().photos : [];
      setPhotos([...get().photos.slice(replacedPhotos.length), ...picked.map(({ id }) => ({ id }))]);
      const uploads = [];
      for (const { id, asset } of picked) {
        try {
          updatePhoto(id, { file: await preparePhoto(asset) });
          uploads.push(uploadPhoto(id));
        } catch (error) {
          setPhotos([...replacedPhotos, ...getOtherPhotos(id)]);
          set({ pickErrors: [...get().pickErrors, describeProblem(error)] });
        }
      }
      await Promise.all(uploads);
    }

    async function pickAssets(): Promise<void> {
      // With a limit of 1, the picked photo replaces the current one.
      const remainingCount = limit === 1 ? 1 : limit - get().photos.length;
      const assets = await pickPhotos(remainingCount).catch(() => "failed" as const);
      set({
        permissionDenied: assets === "denied",
        pickErrors: assets === "failed" ? ["That couldn't be opened as a photo."] : [],
      });
      if (typeof assets === "string") return;
      if (assets.length > remainingCount) {
        set({
          pickErrors: [
            `The limit is ${countOf(limit, "photo")}, so we left out ${assets.length - remainingCount}.`,
          ],
        });
      }
      trackWork(addAssets(assets.slice(0, remainingCount)));
    }

    /** The picker closes before it returns its assets, which it may first download from the cloud. */
    async function waitForPicks(): Promise<void> {
      try {
        await withTimeout(() => pendingPicks, PICK_TIMEOUT_MS);
      } catch {
        throw new Refusal(PICK_TIMEOUT_MESSAGE);
      } finally {
        pendingPicks = Promise.resolve();
      }
    }

    return {
      photos: savedUrls.map((url) => ({ id: url, url })),
      limit,
      changed: false,
      pickErrors: [],
      permissionDenied: false,

      pick() {
        pendingPicks = Promise.all([pendingPicks, pickAssets()]);
      },
      retry: (id) => trackWork(uploadPhoto(id)),
      remove: (id) => setPhotos(getOtherPhotos(id)),
      move(id, position) {
        const [photo, others] = [findPhoto(id), getOtherPhotos(id)];
        if (photo) setPhotos([...others.slice(0, position), photo, ...others.slice(position)]);
      },
      async finish() {
        const shownErrors = get().pickErrors;
        await waitForPicks();
        for (const { id, failure } of get().photos) if (failure) get().retry(id);
        await pendingWork;
        const { pickErrors } = get();
        const newError = pickErrors !== shownErrors && pickErrors.at(-1);
        if (newError) throw new Refusal(newError);
        const urls = get().photos.map(({ url, failure }) => {
          if (!url) throw new Refusal(failure ?? "A photo is still uploading.");
          return url;
        });
        // A save can commit after its timeout, so these URLs count as referenced from here on.
        for (const url of urls) unreferencedUrls.delete(url);
        return urls;
      },
      abandon() {
        // Errors are ignored, because the server's sweep deletes any upload that remains.
        void pendingWork
          .then(() => Promise.all([...unreferencedUrls].map((url) => media.remove(url))))
          .catch(noop);
      },
    };
  });
}

/** `directory` comes from `photoDirectories`. The server deletes a saved photo when no record references it. */
export function usePhotoDraft(directory: string, savedUrls: string[], limit: number): PhotoDraft {
  const [draft] = useState(() => createDraft(directory, savedUrls, limit));
  useEffect(() => draft.getState().abandon, [draft]);
  return useStore(draft);
}
