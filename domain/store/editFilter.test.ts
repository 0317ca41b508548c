import fc from "fast-check";
import { expect, test } from "vitest";
import { createEditFilter } from "./editFilter";

const ORIGINAL = { title: "Meet", lat: 37, lng: -122, photo_urls: ["a"] };

test("unchanged fields are dropped", () => {
  const pickEdits = createEditFilter(ORIGINAL);
  expect(pickEdits({ title: "Show", lat: 37, photo_urls: ["a"] })).toEqual({ title: "Show" });
});

test("an edit to one linked key keeps the others", () => {
  const pickEdits = createEditFilter(ORIGINAL, ["lat", "lng"]);
  expect(pickEdits({ ...ORIGINAL, lat: 38 })).toEqual({ lat: 38, lng: -122 });
});

test("without an original, every field is kept", () => {
  expect(createEditFilter(undefined)(ORIGINAL)).toEqual(ORIGINAL);
});

test("the last save stores the form's values, whichever earlier saves committed", () => {
  const values = fc.record({ first: fc.nat(2), second: fc.nat(2), third: fc.nat(2) });
  const attempts = fc.array(fc.record({ fields: values, isCommitted: fc.boolean() }));
  fc.assert(
    fc.property(values, attempts, values, (original, earlierAttempts, lastFields) => {
      const pickEdits = createEditFilter(original);
      const stored = { ...original };
      for (const { fields, isCommitted } of earlierAttempts) {
        const edits = pickEdits(fields);
        if (isCommitted) Object.assign(stored, edits);
      }
      expect({ ...stored, ...pickEdits(lastFields) }).toEqual(lastFields);
    }),
  );
});
