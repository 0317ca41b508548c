import { randomUUID } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import { fromStored } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { withFigures, type Vehicle } from "@domain/vehicles/vehicle";
import { buildListingFields } from "@functions/vehicles/updateVehicleListing";
import { Timestamp } from "firebase-admin/firestore";
import { docAt, readDoc } from "./admin";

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

/** Creates a vehicle with its listing fields in one write, so that the trigger has nothing left to write. */
export async function makeVehicle(owner: Owner, overrides: Overrides = {}): Promise<Vehicle> {
  const now = Timestamp.now();
  const clientFields = { ...vehicleFields(owner, overrides), created_at: now, updated_at: now };
  const profile = await readDoc<Profile>(paths.profile(owner.id));
  const listingFields = profile && buildListingFields(withFigures(fromStored(clientFields)), profile);
  const fields = { ...clientFields, ...listingFields };
  await docAt(paths.vehicle(fields.id)).create(fields);
  return withFigures(fromStored(fields));
}
