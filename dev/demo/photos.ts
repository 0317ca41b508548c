import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { photoDirectories } from "@domain/media/photos";
import { VEHICLE_LIMITS } from "@domain/vehicles/vehicle";
import { memoize } from "es-toolkit";
import sharp, { type Sharp } from "sharp";
import type { Renditions } from "../../release/functions/photos/PhotoStorage";
import { makeRenditions } from "../../release/functions/photos/renditions";
import { createDiskPhotoStorage } from "../stand-ins/diskPhotoStorage";
import type { Stack } from "../tools/stack/layout";
import { Problem } from "../tools/stack/lifetime";
import { draw } from "./drawing";
import { matchPhotos } from "./matchPhotos";
import { VEHICLES, type DemoVehicle } from "./vehicles";

const AVATAR_EDGE = 320;

/** Each method stores new photos and returns their URLs. Records never share one: deleting a record deletes its photos. */
export interface DemoPhotos {
  /** Every image of a vehicle, the cover first. */
  storeGallery(vehicle: DemoVehicle): Promise<string[]>;
  /** One of those images again, for a milestone or a part. `index` wraps around. */
  storeEntryPhoto(vehicle: DemoVehicle, index: number): Promise<string>;
  storeAvatar(vehicle: DemoVehicle): Promise<string>;
  /** Any image that sharp reads, SVG included, in one of `photoDirectories`. */
  storeImage(directory: string, image: Buffer): Promise<string>;
}

async function renderImage(image: Sharp): Promise<Renditions> {
  return makeRenditions(await image.jpeg({ quality: 95 }).toBuffer());
}

function readPhoto(file: string): Promise<Renditions> {
  return makeRenditions(readFileSync(file)).catch(({ message }: Error) => {
    throw new Problem(`${file}: ${message}`);
  });
}

/** Takes a vehicle's images from `sourceDirectory` where a file's name matches it, and draws the rest. */
export function createDemoPhotos(stack: Stack, sourceDirectory = ""): DemoPhotos {
  const storage = createDiskPhotoStorage(stack.photoDirectory);
  const filesByVehicleId = matchPhotos(sourceDirectory ? readdirSync(sourceDirectory) : [], VEHICLES);

  const loadImages = memoize(
    ({ id, look }: DemoVehicle) => {
      const files = filesByVehicleId.get(id)?.slice(0, VEHICLE_LIMITS.photos);
      return Promise.all(
        files?.map((file) => readPhoto(join(sourceDirectory, file))) ??
          draw(look).map((svg) => renderImage(sharp(svg))),
      );
    },
    { getCacheKey: ({ id }) => id },
  );

  async function loadImage(vehicle: DemoVehicle, index: number): Promise<Renditions> {
    const images = await loadImages(vehicle);
    return images[index % images.length] as Renditions;
  }

  async function storePhoto(directory: string, renditions: Renditions): Promise<string> {
    const path = `${directory}/${randomUUID()}`;
    await storage.save(path, renditions);
    return `${stack.photosUrl}/${path}`;
  }

  const getVehicleDirectory = ({ owner_id, id }: DemoVehicle): string =>
    photoDirectories.vehicle(owner_id, id);

  return {
    storeGallery: async (vehicle) =>
      Promise.all(
        (await loadImages(vehicle)).map((image) => storePhoto(getVehicleDirectory(vehicle), image)),
      ),
    storeEntryPhoto: async (vehicle, index) =>
      storePhoto(getVehicleDirectory(vehicle), await loadImage(vehicle, index)),
    async storeAvatar(vehicle) {
      const square = sharp((await loadImage(vehicle, 0)).card).resize(AVATAR_EDGE, AVATAR_EDGE);
      return storePhoto(photoDirectories.avatar(vehicle.owner_id), await renderImage(square));
    },
    storeImage: async (directory, image) => storePhoto(directory, await renderImage(sharp(image))),
  };
}
