import { paths } from "@domain/store/paths";
import type { StoredVehicle } from "@domain/vehicles/vehicle";
import { docAt } from "@functions/shared/firestore";
import { updateVehicleListing } from "@functions/vehicles/updateVehicleListing";
import { omit } from "es-toolkit";
import { Timestamp } from "firebase-admin/firestore";
import type { Demo } from "./Demo";
import { BUILDERS } from "./builders";
import { VEHICLES, type DemoVehicle } from "./vehicles";

async function seedVehicle(demo: Demo, vehicle: DemoVehicle): Promise<void> {
  const fields: Omit<StoredVehicle, "created_at" | "updated_at"> = {
    ...omit(vehicle, ["style", "addedDaysAgo", "look"]),
    is_public: BUILDERS.some(({ id, garage_public }) => id === vehicle.owner_id && garage_public),
    photo_urls: await demo.photos.storeGallery(vehicle),
    odometer_unit: vehicle.odometer_unit ?? "mi",
    previously_owned: vehicle.previously_owned ?? false,
  };
  const createdAt = Timestamp.fromMillis(demo.daysAgo(vehicle.addedDaysAgo));
  await docAt(paths.vehicle(vehicle.id)).create({ ...fields, created_at: createdAt, updated_at: createdAt });
  await updateVehicleListing(vehicle.id);
}

export async function seedVehicles(demo: Demo): Promise<void> {
  await Promise.all(VEHICLES.map((vehicle) => seedVehicle(demo, vehicle)));
}
