import { paths } from "@domain/store/paths";
import { VEHICLE_LIMITS } from "@domain/vehicles/vehicle";
import { range } from "es-toolkit";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { beforeAll, describe, test } from "vitest";
import { assertFails, assertSucceeds, makeActor, makeRoles, seed, type Actor } from "../support/rules";
import { vehicleFields } from "../support/vehicles";

type Client = Pick<Actor, "db">;

const OTHER_ROLES = ["stranger", "moderator", "signedOut"] as const;
const SERVER_FIELDS = [
  { follower_count: 9000 },
  { part_count: 1 },
  { is_public: false },
  { owner_handle: "famous" },
  { owner_id: "other" },
];

let roles: Awaited<ReturnType<typeof makeRoles>>;
let vehicleId: string;

function createVehicle({ db }: Client, fields: { id: string }) {
  const timestamps = { created_at: serverTimestamp(), updated_at: serverTimestamp() };
  return setDoc(doc(db, paths.vehicle(fields.id)), { ...fields, ...timestamps }, { merge: true });
}

function updateVehicle({ db }: Client, fields: object) {
  return updateDoc(doc(db, paths.vehicle(vehicleId)), { ...fields, updated_at: serverTimestamp() });
}

function listGarage({ db }: Client, ownerId: string) {
  return getDocs(query(collection(db, paths.vehicles), where("owner_id", "==", ownerId)));
}

beforeAll(async () => {
  roles = await makeRoles();
  const vehicle = vehicleFields(roles.owner);
  vehicleId = vehicle.id;
  await createVehicle(roles.owner, vehicle);
});

describe("writes", () => {
  test("the owner can create a vehicle", async () => {
    await assertSucceeds(createVehicle(roles.owner, vehicleFields(roles.owner)));
  });

  test.each(OTHER_ROLES)("%s cannot create a vehicle for another owner", async (role) => {
    await assertFails(createVehicle(roles[role], vehicleFields(roles.owner)));
  });

  test("the owner can update a vehicle", async () => {
    await assertSucceeds(updateVehicle(roles.owner, { nickname: "Smokey" }));
  });

  test.each(OTHER_ROLES)("%s cannot update a vehicle", async (role) => {
    await assertFails(updateVehicle(roles[role], { nickname: "Mine" }));
  });

  test("a stranger cannot overwrite a vehicle by reusing its id", async () => {
    await assertFails(createVehicle(roles.stranger, vehicleFields(roles.stranger, { id: vehicleId })));
  });

  test.each(["owner", ...OTHER_ROLES] as const)("%s cannot delete a vehicle directly", async (role) => {
    await assertFails(deleteDoc(doc(roles[role].db, paths.vehicle(vehicleId))));
  });

  test("a create can be retried after the server has added derived fields", async () => {
    const vehicle = vehicleFields(roles.owner);
    await seed({
      [paths.vehicle(vehicle.id)]: {
        ...vehicle,
        follower_count: 3,
        created_at: new Date(),
        updated_at: new Date(),
      },
    });
    await assertSucceeds(createVehicle(roles.owner, vehicle));
  });

  test.each(SERVER_FIELDS)("a create cannot set %j", async (fields) => {
    await assertFails(createVehicle(roles.owner, { ...vehicleFields(roles.owner), ...fields }));
  });

  test.each(SERVER_FIELDS)("an update cannot set %j", async (fields) => {
    await assertFails(updateVehicle(roles.owner, fields));
  });
});

describe("a public garage", () => {
  test.each(["owner", "stranger", "moderator"] as const)("%s can read a vehicle", async (role) => {
    await assertSucceeds(getDoc(doc(roles[role].db, paths.vehicle(vehicleId))));
  });

  test("signedOut cannot read a vehicle", async () => {
    await assertFails(getDoc(doc(roles.signedOut.db, paths.vehicle(vehicleId))));
  });
});

describe("a private garage whose vehicle has a stale is_public", () => {
  let owner: Actor;
  let vehiclePath: string;

  beforeAll(async () => {
    owner = await makeActor({ garage_public: false });
    const vehicle = vehicleFields(owner, { is_public: true });
    vehiclePath = paths.vehicle(vehicle.id);
    await seed({ [vehiclePath]: vehicle });
  });

  test("the owner can get the vehicle", async () => {
    await assertSucceeds(getDoc(doc(owner.db, vehiclePath)));
  });

  test("the owner can list the garage", async () => {
    await assertSucceeds(listGarage(owner, owner.id));
  });

  test.each(OTHER_ROLES)("%s cannot get the vehicle", async (role) => {
    await assertFails(getDoc(doc(roles[role].db, vehiclePath)));
  });

  test.each(OTHER_ROLES)("%s cannot list the garage", async (role) => {
    await assertFails(listGarage(roles[role], owner.id));
  });

  test("a new vehicle must have is_public false", async () => {
    await assertFails(createVehicle(owner, vehicleFields(owner, { is_public: true })));
    await assertSucceeds(createVehicle(owner, vehicleFields(owner, { is_public: false })));
  });
});

describe("field validation", () => {
  function buildPhotoUrls(photoCount: number, uid = roles.owner.id) {
    return range(photoCount).map(
      (index) => `https://example.com/photos/${uid}/vehicle/${vehicleId}/p${index}`,
    );
  }

  test.each(["make", "model", "trim", "nickname", "description"] as const)(
    "the maximum length of %s equals VEHICLE_LIMITS",
    async (field) => {
      const longestValue = "é".repeat(VEHICLE_LIMITS[field] - 2) + "🏁";
      await assertSucceeds(updateVehicle(roles.owner, { [field]: longestValue }));
      await assertFails(updateVehicle(roles.owner, { [field]: `${longestValue}x` }));
    },
  );

  test.each([1900, new Date().getFullYear() + 1])("year %d is accepted", async (year) => {
    await assertSucceeds(updateVehicle(roles.owner, { year }));
  });

  test.each([1899, 3050, 1998.5])("year %d is rejected", async (year) => {
    await assertFails(updateVehicle(roles.owner, { year }));
  });

  test("photo_urls holds at most VEHICLE_LIMITS.photos entries", async () => {
    await assertSucceeds(updateVehicle(roles.owner, { photo_urls: buildPhotoUrls(VEHICLE_LIMITS.photos) }));
    await assertFails(updateVehicle(roles.owner, { photo_urls: buildPhotoUrls(VEHICLE_LIMITS.photos + 1) }));
  });

  test("a photo URL under another uid is rejected", async () => {
    await assertFails(updateVehicle(roles.owner, { photo_urls: buildPhotoUrls(1, "other-uid") }));
  });

  test("two photo URLs in one entry are rejected", async () => {
    await assertFails(updateVehicle(roles.owner, { photo_urls: [buildPhotoUrls(2).join(" ")] }));
  });
});
