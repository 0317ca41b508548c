import type { AppendBytes } from "@context/files";
import { getServices } from "@context/services";
import type { Profile } from "@domain/accounts/profile";
import { buildVehicleJson, getArchivePath, listPhotoUrls } from "@domain/transfer/export/archive";
import { formatMilestonesCsv, formatPartsCsv } from "@domain/transfer/export/csv";
import { buildVehicleSlug } from "@domain/transfer/export/fileNames";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { compact, noop, sortBy } from "es-toolkit";
import { readOwnerLog } from "../build-log/readLog";
import { ZipWriter } from "./ZipWriter";
import { downloadPhoto } from "./downloadPhoto";
import type { ProgressListener } from "./progress";
import { readAccountData, readOwnVehicles } from "./readAccountData";

const README = `Your Wrenchfolio data

account.json      Your profile, follows, blocks, comments, submitted parts and events
photos/           Your profile photo
vehicles/         A folder for each vehicle:
  vehicle.json    The vehicle, its parts and its milestones
  parts.csv       Opens in a spreadsheet, and imports into Wrenchfolio again
  milestones.csv
  photos/
  receipts/

Times ending in _at are milliseconds since 1970 (UTC).
This archive holds your costs, receipts and private notes. Share it with care.
`;

export interface ExportOptions {
  signal: AbortSignal;
  onProgress: ProgressListener;
}

export interface ExportSummary {
  vehicleCount: number;
  photoCount: number;
  /** The archive paths of photos that a record names but the store no longer has. */
  missingPaths: string[];
}

/** Holds one vehicle's log and one photo in memory at a time. */
async function writeAccountArchive(
  profile: Profile,
  append: AppendBytes,
  { signal, onProgress }: ExportOptions,
): Promise<ExportSummary> {
  const [accountData, vehicles] = await Promise.all([readAccountData(profile), readOwnVehicles(profile.id)]);
  const summary: ExportSummary = { vehicleCount: vehicles.length, photoCount: 0, missingPaths: [] };
  const zip = new ZipWriter(append);

  async function addPhotos(
    directory: string,
    urls: string[],
    onPhotoProgress: ProgressListener,
  ): Promise<void> {
    for (const [index, url] of urls.entries()) {
      throwIfAborted(signal);
      const path = directory + getArchivePath(url);
      const bytes = await downloadPhoto(url);
      if (bytes) {
        zip.addBytes(path, bytes);
        summary.photoCount += 1;
      } else {
        summary.missingPaths.push(path);
      }
      onPhotoProgress((index + 1) / urls.length);
    }
  }

  async function addVehicle(vehicle: Vehicle, index: number): Promise<void> {
    // Numbered, because two vehicles can have the same year, make and model.
    const directory = `vehicles/${index + 1}-${buildVehicleSlug(vehicle)}/`;
    const log = await readOwnerLog(vehicle.id, noop);
    zip.addJson(`${directory}vehicle.json`, buildVehicleJson(vehicle, log));
    zip.addText(`${directory}parts.csv`, formatPartsCsv(log));
    zip.addText(`${directory}milestones.csv`, formatMilestonesCsv(log, vehicle.odometer_unit));
    await addPhotos(directory, listPhotoUrls(vehicle, log), (fraction) =>
      onProgress((index + fraction) / vehicles.length),
    );
    onProgress((index + 1) / vehicles.length);
  }

  zip.addJson("account.json", accountData);
  await addPhotos("", compact([profile.avatar_url]), noop);
  for (const [index, vehicle] of sortBy(vehicles, ["created_at"]).entries()) {
    throwIfAborted(signal);
    await addVehicle(vehicle, index);
  }
  zip.addText("README.txt", README);
  if (summary.missingPaths.length > 0) zip.addText("missing-photos.txt", summary.missingPaths.join("\n"));
  throwIfAborted(signal);
  zip.close();
  return summary;
}

/** React Native's AbortSignal lacks this method. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The export was aborted.");
}

/** Writes the member's whole account to a ZIP file and offers it to other apps. */
export async function exportAccount(profile: Profile, options: ExportOptions): Promise<ExportSummary> {
  const file = { name: `wrenchfolio-${profile.handle}.zip`, mimeType: "application/zip" };
  return getServices().files.shareStream(file, (append) => writeAccountArchive(profile, append, options));
}
