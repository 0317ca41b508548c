import { compact, uniq } from "es-toolkit";
import type { BuildLog } from "../../build-log/log";
import { locatePhoto } from "../../media/photos";
import type { Vehicle } from "../../vehicles/vehicle";

/** Every photo and receipt that `vehicle` or its log refers to. */
export function listPhotoUrls(vehicle: Vehicle, { records, costs, milestones }: BuildLog): string[] {
  return uniq(
    compact([
      ...vehicle.photo_urls,
      ...records.flatMap((record) => record.photo_urls),
      ...milestones.map((milestone) => milestone.photo_url),
      ...Object.values(costs).map((cost) => cost.receipt_url),
    ]),
  );
}

/** The photo's path in the archive, relative to the JSON file that refers to it. */
export function getArchivePath(photoUrl: string): string {
  const directory = locatePhoto(photoUrl)?.kind === "receipt" ? "receipts" : "photos";
  return `${directory}/${photoUrl.split("/").at(-1)}.webp`;
}

/** The contents of vehicle.json. Each record includes its cost, and photo URLs are replaced by archive paths. */
export function buildVehicleJson(vehicle: Vehicle, { records, costs, milestones }: BuildLog): object {
  return {
    vehicle: { ...vehicle, photo_urls: vehicle.photo_urls.map(getArchivePath) },
    parts: records.map((record) => {
      const { cost_cents = null, private_note = null, receipt_url = null } = costs[record.id] ?? {};
      return {
        ...record,
        photo_urls: record.photo_urls.map(getArchivePath),
        cost_cents,
        private_note,
        receipt_url: receipt_url && getArchivePath(receipt_url),
      };
    }),
    milestones: milestones.map((milestone) => ({
      ...milestone,
      photo_url: milestone.photo_url && getArchivePath(milestone.photo_url),
    })),
  };
}
