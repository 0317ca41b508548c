import { beforeEach, describe, expect, test } from "vitest";
import { MirrorStore, wipeMirrors, type Tier } from "./MirrorStore";

const ANDROID_MAX_ENTRY_BYTES = 2e6;

const items = new Map<string, string>();
const storage = {
  getAllKeys: async () => [...items.keys()],
  multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => items.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
};
let store: MirrorStore<string>;

beforeEach(() => {
  items.clear();
  store = new MirrorStore(storage, "user-a");
});

/** Saves an entry whose value is `name`, padded to `megabytes`. */
function saveEntry(tier: Tier, name: string, { megabytes = 0, openedAt = 0 } = {}) {
  return store.save(tier, `[${name}]`, { value: name.padEnd(megabytes * 1e6), openedAt });
}

/** Reads `tier` through a new store, as the app does after a restart. */
async function loadEntryNames(tier: Tier) {
  const entries = await new MirrorStore<string>(storage, "user-a").load(tier);
  return entries.map(({ value }) => value.trim());
}

describe("an entry over Android's size limit", () => {
  const largeEntry = { value: "Öhlins 🏁".repeat(200_000), openedAt: 1 };

  beforeEach(() => store.save("essential", "[garage]", largeEntry));

  test("is stored in chunks under the limit", () => {
    for (const chunk of items.values())
      expect(Buffer.byteLength(chunk)).toBeLessThan(ANDROID_MAX_ENTRY_BYTES);
  });

  test("loads unchanged", async () => {
    expect(await new MirrorStore(storage, "user-a").load("essential")).toEqual([largeEntry]);
  });

  test("leaves no stale chunks when a smaller entry replaces it", async () => {
    await saveEntry("essential", "garage");
    expect(items.size).toBe(1);
  });
});

describe("eviction", () => {
  test("removes the browsing tier before the log tier", async () => {
    await saveEntry("log", "first", { megabytes: 2 });
    await saveEntry("browsing", "feed", { megabytes: 2, openedAt: 99 });
    await saveEntry("log", "second", { megabytes: 2 });
    expect(await loadEntryNames("browsing")).toEqual([]);
    expect(await loadEntryNames("log")).toEqual(["first", "second"]);
  });

  test("removes the least recently opened log first", async () => {
    await saveEntry("log", "recent", { megabytes: 2, openedAt: 20 });
    await saveEntry("log", "oldest", { megabytes: 2, openedAt: 10 });
    await saveEntry("log", "newest", { megabytes: 2, openedAt: 30 });
    expect(await loadEntryNames("log")).toEqual(["newest", "recent"]);
  });

  test("never removes the essential tier", async () => {
    await saveEntry("essential", "garage", { megabytes: 4 });
    await saveEntry("log", "recent", { megabytes: 1, openedAt: 99 });
    expect(await loadEntryNames("essential")).toEqual(["garage"]);
  });
});

test("load skips a corrupt entry", async () => {
  await saveEntry("log", "corrupt");
  for (const [key, text] of items) items.set(key, text.slice(0, 9));
  await saveEntry("log", "valid");
  expect(await loadEntryNames("log")).toEqual(["valid"]);
});

describe("wipeMirrors", () => {
  beforeEach(() => saveEntry("essential", "garage"));

  test("keeps the entries of exceptUid", async () => {
    await wipeMirrors(storage, "user-a");
    expect(await loadEntryNames("essential")).toEqual(["garage"]);
  });

  test.each(["user-b", null])("removes a user's entries when exceptUid is %j", async (exceptUid) => {
    await wipeMirrors(storage, exceptUid);
    expect(await loadEntryNames("essential")).toEqual([]);
  });

  test("keeps unrelated storage keys", async () => {
    items.set("theme", "dark");
    await wipeMirrors(storage, null);
    expect([...items.keys()]).toEqual(["theme"]);
  });
});
