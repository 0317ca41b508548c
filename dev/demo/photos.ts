import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { photoDirectories } from "@domain/media/photos";
import { VEHICLE_LIMITS } from "@domain/vehicles/vehicle";
import { memoize } from "es-toolkit";
import sharp, { type Sharp } from "sharp";
import type { Renditions } from "../../release/functions/photos/PhotoStorage";
import { makeRenditions } from "../../release/functions/photos/renditions";
import { diskPhotoStorage } from "../stand-ins/diskPhotoStorage";
import type { Stack } from "../tools/stack/layout";
import { Problem } from "../tools/stack/lifetime";
import { draw } from "./drawing";
import { matchPhotos } from "./matchPhotos";
import { VEHICLES, type DemoVehicle } from "./vehicles";

const AVATAR_EDGE = 320;

/** Each method stores new photos and returns their URLs. Records never share one: deleting a record deletes its photos. */
export interface DemoPhotos {
  /** Every picture of a vehicle, the cover first. */
  gallery(vehicle: DemoVehicle): Promise<string[]>;
  /** One of those pictures again, for a milestone or a part. `index` wraps around. */
  snapshot(vehicle: DemoVehicle, index: number): Promise<string>;
  avatar(vehicle: DemoVehicle): Promise<string>;
  /** Any picture that sharp reads, SVG included, in one of `photoDirectories`. */
  add(folder: string, picture: Buffer): Promise<string>;
}

async function render(picture: Sharp): Promise<Renditions> {
  return makeRenditions(await picture.jpeg({ quality: 95 }).toBuffer());
}

function readPhoto(file: string): Promise<Renditions> {
  return makeRenditions(readFileSync(file)).catch(({ message }: Error) => {
    throw new Problem(`${file}: ${message}`);
  });
}

/** Takes a vehicle's pictures from `sourceFolder` where a file's name matches it, and draws the rest. */
export function demoPhotos(stack: Stack, sourceFolder = ""): DemoPhotos {
  const storage = diskPhotoStorage(stack.photoDirectory);
  const matched = matchPhotos(sourceFolder ? readdirSync(sourceFolder) : [], VEHICLES);

  const picturesOf = memoize(
    ({ id, look }: DemoVehicle) => {
      const files = matched.get(id)?.slice(0, VEHICLE_LIMITS.photos);
      return Promise.all(
        files?.map((file) => readPhoto(join(sourceFolder, file))) ??
          draw(look).map((svg) => render(sharp(svg))),
      );
    },
    { getCacheKey: ({ id }) => id },
  );

  async function pictureOf(vehicle: DemoVehicle, index: number): Promise<Renditions> {
    const pictures = await picturesOf(vehicle);
    return pictures[index % pictures.length] as Renditions;
  }

  async function store(folder: string, renditions: Renditions): Promise<string> {
    const path = `${folder}/${randomUUID()}`;
    await storage.save(path, renditions);
    return `${stack.photosUrl}/${path}`;
  }

  const folderOf = ({ owner_id, id }: DemoVehicle): string => photoDirectories.vehicle(owner_id, id);

  return {
    gallery: async (vehicle) =>
      Promise.all((await picturesOf(vehicle)).map((picture) => store(folderOf(vehicle), picture))),
    snapshot: async (vehicle, index) => store(folderOf(vehicle), await pictureOf(vehicle, index)),
    async avatar(vehicle) {
      const square = sharp((await pictureOf(vehicle, 0)).card).resize(AVATAR_EDGE, AVATAR_EDGE);
      return store(photoDirectories.avatar(vehicle.owner_id), await render(square));
    },
    add: async (folder, picture) => store(folder, await render(sharp(picture))),
  };
}
