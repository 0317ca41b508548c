import { compact, orderBy } from "es-toolkit";
import { dayOf, type Day } from "../values/days";
import { vehicleName, type Vehicle } from "../vehicles/vehicle";
import type { BuildLog } from "./log";
import { sortMilestones } from "./milestone";
import { formatPartTitle, sortRecords } from "./partList";
import { getPeriods } from "./periods";

export interface GalleryPhoto {
  url: string;
  title: string;
  day: Day;
}

/** Returns the photos of a vehicle, its milestones and its records, newest first. Receipts are excluded. */
export function collectPhotos(vehicle: Vehicle, log: BuildLog): GalleryPhoto[] {
  const milestonePhotos = sortMilestones(log.milestones).flatMap(({ photo_url, title, happened_on }) =>
    compact([photo_url]).map((url) => ({ url, title, day: happened_on })),
  );
  const recordPhotos = sortRecords(log.records).flatMap((record) => {
    const day = getPeriods(record)[0]?.installed_on ?? dayOf(new Date(record.created_at));
    return record.photo_urls.map((url) => ({ url, title: formatPartTitle(record), day }));
  });
  const vehiclePhotos = vehicle.photo_urls.map((url) => ({
    url,
    title: vehicleName(vehicle),
    day: dayOf(new Date(vehicle.created_at)),
  }));
  return orderBy([...milestonePhotos, ...recordPhotos, ...vehiclePhotos], ["day"], ["desc"]);
}
