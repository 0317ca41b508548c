import { expect, test } from "vitest";
import { buildRecord } from "../../../test/support/buildLogFixtures";
import { readContent } from "../../../test/support/transferFixtures";
import { formatModList } from "./modListText";

const MOD_LIST = formatModList(
  { year: 1998, make: "Toyota", model: "Supra", trim: "Turbo", nickname: null },
  [
    buildRecord({ brand: "Enkei", name: "RPF1 17x9", category: "wheels", quantity: 4 }),
    buildRecord({ status: "verified", brand: "HKS", name: "Camshaft - 1993-1998 Supra", category: "engine" }),
    buildRecord({ name: "Big turbo", state: "planned" }),
  ],
);

test("lists the installed parts by category", () => {
  expect(MOD_LIST).toBe(
    "1998 Toyota Supra Turbo mod list\n\nEngine:\n- HKS Camshaft\n\nWheels:\n- Enkei RPF1 17x9 (x4)",
  );
});

test("the reader reads a copied mod list", () => {
  expect(readContent(MOD_LIST).rows).toMatchObject([
    { name: "HKS Camshaft", category: "engine", quantity: 1 },
    { name: "Enkei RPF1 17x9", category: "wheels", quantity: 4 },
  ]);
});
