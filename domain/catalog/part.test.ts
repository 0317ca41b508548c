import { describe, expect, test } from "vitest";
import { buildIdentity, partDetailsSchema } from "./part";

const details = { brand: "K&N", name: "Stage 1 Intake", category: "intake", part_number: null, url: null };

describe("the product URL", () => {
  test.each([
    ["https://example.com/a?b=1", "https://example.com/a?b=1"],
    ["example.com/part", "https://example.com/part"],
    [" ", null],
  ])("%j is stored as %j", (url, expected) => {
    expect(partDetailsSchema.parse({ ...details, url }).url).toBe(expected);
  });

  test.each(["javascript:alert(1)", "ftp://example.com/a", "not a link"])("%j is invalid", (url) => {
    expect(partDetailsSchema.safeParse({ ...details, url }).success).toBe(false);
  });
});

test.each(["", "???", "™"])("the brand %j is invalid", (brand) => {
  expect(partDetailsSchema.safeParse({ ...details, brand }).success).toBe(false);
});

describe("buildIdentity", () => {
  test("ignores case and the spelling of the brand", () => {
    expect(buildIdentity({ ...details, brand: "k and n", name: "STAGE 1 INTAKE" })).toBe(
      buildIdentity(details),
    );
  });

  test("ignores the name when there is a part number", () => {
    const numbered = { ...details, part_number: "69-8006" };
    expect(buildIdentity({ ...numbered, name: "Typhoon" })).toBe(buildIdentity(numbered));
  });

  test("distinguishes names by punctuation", () => {
    expect(buildIdentity({ ...details, name: "Stage 1+ Intake" })).not.toBe(buildIdentity(details));
  });
});
