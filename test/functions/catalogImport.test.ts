import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { buildBrandId } from "@domain/catalog/brand";
import { paths } from "@domain/store/paths";
import { readParts } from "@functions/catalog/readParts";
import { describe, expect, test } from "vitest";
import { PROJECT_ID } from "../../dev/stand-ins/ports";
import { docAt } from "../support/admin";
import { createUniqueName } from "../support/members";
import { buildPartDetails, makePart } from "../support/parts";
import { stack } from "../support/stack";

const readBrandParts = (brand: string) => readParts({ brand_id: buildBrandId(brand) }, 10);

async function runImporter(rows: string[], option: string) {
  const file = join(stack.dataDirectory, `${createUniqueName()}.csv`);
  await writeFile(file, ["brand,name,part_number", ...rows].join("\n"));
  return promisify(execFile)("node", ["--import=tsx", "release/scripts/importCatalog.ts", file, option]);
}

describe("catalog:import", () => {
  test("changes nothing when it runs a second time", async () => {
    const rows = [`${createUniqueName("Brand")},Radiator,R-1`];
    expect((await runImporter(rows, `--project=${PROJECT_ID}`)).stderr).toContain(
      "1 added, 0 updated, 0 unchanged",
    );
    expect((await runImporter(rows, `--project=${PROJECT_ID}`)).stderr).toContain(
      "0 added, 0 updated, 1 unchanged",
    );
  });

  test("--dry-run prints parts on stdout and skipped rows on stderr", async () => {
    const { stdout, stderr } = await runImporter(
      ["Acme,Radiator,R-1", "ACME,Copy,r-1", ",Hose,"],
      "--dry-run",
    );
    expect(JSON.parse(stdout)).toEqual({
      brand: "Acme",
      name: "Radiator",
      category: "engine",
      part_number: "R-1",
      url: null,
    });
    expect(stderr).toMatch(/:3: duplicate.*\n.*:4: rejected: brand/);
  });
});

test("a renamed part keeps its id", async () => {
  const { id, brand } = await makePart({ name: "Radiator", part_number: "R-1" });
  await makePart({ brand, name: "Aluminum Racing Radiator", part_number: "R-1" });
  expect(await readBrandParts(brand)).toMatchObject([{ id, name: "Aluminum Racing Radiator" }]);
});

test("an import that stopped between a claim and its part is completed by the next", async () => {
  const { id, brand } = await makePart();
  await docAt(paths.part(id)).delete();
  await makePart({ brand });
  expect(await readBrandParts(brand)).toMatchObject([{ id }]);
});

test("concurrent imports of one identity create one part", async () => {
  const details = buildPartDetails({ part_number: "R-1" });
  await Promise.all(["Radiator", "Racing Radiator"].map((name) => makePart({ ...details, name })));
  expect(await readBrandParts(details.brand)).toHaveLength(1);
});

test("a brand keeps its first spelling", async () => {
  const { brand } = await makePart();
  expect(await makePart({ brand: brand.toUpperCase(), name: "Radiator" })).toMatchObject({ brand });
});

test("shorter names rank first", async () => {
  const { brand } = await makePart({ name: "Radiator Hose Clamp" });
  await makePart({ brand, name: "Radiator" });
  expect(await readBrandParts(brand)).toMatchObject([{ name: "Radiator" }, { name: "Radiator Hose Clamp" }]);
});
