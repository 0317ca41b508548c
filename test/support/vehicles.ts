import { randomUUID } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import { fromStored } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { withFigures, type Vehicle } from "@domain/vehicles/vehicle";
import { updateVehicleListing } from "@functions/vehicles/updateVehicleListing";
import { Timestamp } from "firebase-admin/firestore";
import { docAt } from "./admin";

type Owner = Pick<Profile, "id" | "garage_public">;
type Overrides = Partial<Omit<Vehicle, "created_at" | "updated_at">>;

/** What the app writes for a new vehicle, without its two timestamps. */
export function vehicleFields(owner: Owner, overrides: Overrides = {}) {
  return {
    id: randomUUID() as string,
    owner_id: owner.id,
    is_public: owner.garage_public,
    year: 1998,
    make: "Toyota",
    model: "Supra",
    trim: null,
    nickname: null,
    description: null,
    photo_urls: [],
    odometer_unit: "mi",
    previously_owned: false,
    ...overrides,
  } satisfies Overrides;
}

/** Stores a vehicle, listed as the trigger would list it. */
export async function makeVehicle(owner: Owner, overrides: Overrides = {}): Promise<Vehicle> {
  const fields = vehicleFields(owner, overrides);
  const reference = docAt(paths.vehicle(fields.id));
  const now = Timestamp.now();
  await reference.create({ ...fields, created_at: now, updated_at: now });
  await updateVehicleListing(fields.id);
  return withFigures(fromStored({ ...(await reference.get()).data() }));
}
