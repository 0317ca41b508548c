import type { Services } from "@context/services";
import { Image } from "expo-image";
import { beforeEach, expect, test, vi } from "vitest";
import { discardAllReminders } from "../events/reminders";

const onIdTokenChanged = vi.hoisted(() => vi.fn());
const deleteExports = vi.fn(async () => {});

vi.mock("firebase/auth", () => ({ onIdTokenChanged }));
vi.mock("expo-image", () => ({ Image: { clearMemoryCache: vi.fn(), clearDiskCache: vi.fn() } }));
vi.mock("../data/mirror", () => ({ switchMirror: vi.fn() }));
vi.mock("../events/reminders", () => ({ discardAllReminders: vi.fn() }));

beforeEach(() => {
  vi.resetModules();
  vi.clearAllMocks();
});

/** Starts a fresh session module as `lastUid`, then has Auth report `authUid`. */
async function startSessionAs(lastUid: string | null, authUid: string | null) {
  const { provideServices } = await import("@context/services");
  const { useSession } = await import("@context/session");
  const { startSession } = await import("./session");
  const sessionStorage = {
    getItem: async () => lastUid,
    setItem: async () => {},
    removeItem: async () => {},
  };
  provideServices({ sessionStorage, firebase: {}, files: { deleteExports } } as unknown as Services);

  await startSession();
  const [, reportUser] = onIdTokenChanged.mock.calls[0];
  reportUser(authUid && { uid: authUid, providerData: [], getIdToken: async () => "token" });
  await expect.poll(() => useSession.getState().uid).toBe(authUid);
}

test.each([
  { lastUid: "user-a", authUid: "user-a", expectedCount: 0 },
  { lastUid: "user-a", authUid: "user-b", expectedCount: 1 },
  { lastUid: "user-a", authUid: null, expectedCount: 1 },
  { lastUid: null, authUid: null, expectedCount: 1 },
])(
  "photos, reminders and exports are cleared unless the same user returns: $lastUid, then $authUid",
  async ({ lastUid, authUid, expectedCount }) => {
    await startSessionAs(lastUid, authUid);

    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(expectedCount);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(expectedCount);
    expect(deleteExports).toHaveBeenCalledTimes(expectedCount);
    expect(discardAllReminders).toHaveBeenCalledTimes(expectedCount);
  },
);
