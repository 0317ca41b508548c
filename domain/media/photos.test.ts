import fc from "fast-check";
import { expect, test } from "vitest";
import { locatePhoto, photoDirectories } from "./photos";

test("locatePhoto extracts the owner, kind and path from a URL or a bare path", () => {
  const kinds = fc.constantFrom("avatar", "vehicle", "receipt");
  const urlPrefixes = fc.constantFrom("", "https://example.com/photos/");
  fc.assert(
    fc.property(fc.uuid(), fc.uuid(), kinds, urlPrefixes, (ownerId, id, kind, urlPrefix) => {
      const path = `${photoDirectories[kind](ownerId, id)}/${id}`;
      expect(locatePhoto(urlPrefix + path)).toMatchObject({ path, ownerId, kind });
    }),
  );
});

test.each(["", "https://example.com/cat.jpg", "me/vehicle/../../you/x", "me/vehicle/car", "me/avatar/a?x=1"])(
  "locatePhoto returns null for %j",
  (url) => {
    expect(locatePhoto(url)).toBeNull();
  },
);
