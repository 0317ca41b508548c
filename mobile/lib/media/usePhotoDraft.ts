import { services, type PhotoFile } from "@context/services";
import { countOf } from "@domain/values/numbers";
import { Refusal } from "@utils/Refusal";
import { isEqual, noop } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import type { ImagePickerAsset } from "expo-image-picker";
import { useEffect, useState } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { describeProblem } from "../data/problems";
import { requireOnline } from "../data/request";
import { pickPhotos, preparePhoto } from "./pickPhotos";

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
  /** Why some of the last pick was left out. */
  refusals: string[];
  permissionDenied: boolean;
  pick(): Promise<void>;
  retry(id: string): void;
  remove(id: string): void;
  move(id: string, position: number): void;
  /** The URLs to save, in order. It waits for uploads, tries failed ones again, and refuses if any is missing. */
  finish(): Promise<string[]>;
  /** Removes the uploads that no save has named. */
  abandon(): void;
}

function createDraft(folder: string, saved: string[], limit: number): StoreApi<PhotoDraft> {
  const { media } = services();
  const unclaimed = new Set<string>();
  let underWay: Promise<unknown> = Promise.resolve();

  return createStore<PhotoDraft>((set, get) => {
    const setPhotos = (photos: DraftPhoto[]): void =>
      set({
        photos,
        changed: !isEqual(
          photos.map(({ id }) => id),
          saved,
        ),
      });
    const find = (id: string): DraftPhoto | undefined => get().photos.find((photo) => photo.id === id);
    const without = (id: string): DraftPhoto[] => get().photos.filter((photo) => photo.id !== id);
    const update = (id: string, change: Partial<DraftPhoto>): void =>
      setPhotos(get().photos.map((photo) => (photo.id === id ? { ...photo, ...change } : photo)));
    const track = (work: Promise<unknown>): void => void (underWay = Promise.all([underWay, work]));

    async function upload(id: string): Promise<void> {
      const file = find(id)?.file;
      if (!file) return;
      update(id, { failure: undefined, progress: 0 });
      try {
        requireOnline();
        const url = await media.upload(file, `${folder}/${id}`, (progress) => update(id, { progress }));
        unclaimed.add(url);
        update(id, { url });
      } catch (error) {
        update(id, { failure: describeProblem(error) });
      }
    }

    /** Decodes one photo at a time, since ten at once would exhaust a phone's memory. */
    async function takeIn(assets: ImagePickerAsset[]): Promise<void> {
      const picked = assets.map((asset) => ({ id: randomUUID(), asset }));
      const replacedPhotos = limit === 1 && picked.length > 0 ? get().photos : [];
      setPhotos([...get().photos.slice(replacedPhotos.length), ...picked.map(({ id }) => ({ id }))]);
      const uploads = [];
      for (const { id, asset } of picked) {
        try {
          update(id, { file: await preparePhoto(asset) });
          uploads.push(upload(id));
        } catch (error) {
          setPhotos([...replacedPhotos, ...without(id)]);
          set({ refusals: [...get().refusals, describeProblem(error)] });
        }
      }
      await Promise.all(uploads);
    }

    return {
      photos: saved.map((url) => ({ id: url, url })),
      limit,
      changed: false,
      refusals: [],
      permissionDenied: false,

      async pick() {
        // With a limit of 1, the picked photo replaces the current one.
        const room = limit === 1 ? 1 : limit - get().photos.length;
        const assets = await pickPhotos(room).catch(() => "failed" as const);
        set({
          permissionDenied: assets === "denied",
          refusals: assets === "failed" ? ["That couldn't be opened as a photo."] : [],
        });
        if (typeof assets === "string") return;
        if (assets.length > room) {
          set({
            refusals: [`The limit is ${countOf(limit, "photo")}, so we left out ${assets.length - room}.`],
          });
        }
        track(takeIn(assets.slice(0, room)));
      },
      retry: (id) => track(upload(id)),
      remove: (id) => setPhotos(without(id)),
      move(id, position) {
        const [photo, others] = [find(id), without(id)];
        if (photo) setPhotos([...others.slice(0, position), photo, ...others.slice(position)]);
      },
      async finish() {
        for (const { id, failure } of get().photos) if (failure) get().retry(id);
        await underWay;
        const urls = get().photos.map(({ url, failure }) => {
          if (!url) throw new Refusal(failure ?? "A photo is still uploading.");
          return url;
        });
        // Even a save that times out may land, so from here on these are the record's.
        for (const url of urls) unclaimed.delete(url);
        return urls;
      },
      abandon() {
        // Nobody is there to tell if this fails, and the cost is only a stray file.
        void underWay.then(() => Promise.all([...unclaimed].map((url) => media.remove(url)))).catch(noop);
      },
    };
  });
}

/** `folder` comes from `photoFolders`. The server removes a saved photo once its record stops naming it. */
export function usePhotoDraft(folder: string, saved: string[], limit: number): PhotoDraft {
  const [draft] = useState(() => createDraft(folder, saved, limit));
  useEffect(() => draft.getState().abandon, [draft]);
  return useStore(draft);
}
