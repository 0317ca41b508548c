import fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";
import { sessionStorage } from "./sessionStorage";

const AUTH_KEY = "firebase:authUser:key:[DEFAULT]";

const anyKey = fc.string({ minLength: 1 });
const anyValue = fc.string({ unit: "binary", maxLength: 1500, size: "max" });

const secureStore = new Map<string, string>();
let remainingWrites: number;

// The mock enforces the key format and the value size that expo-secure-store documents.
vi.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) => secureStore.get(key) ?? null,
  deleteItemAsync: async (key: string) => secureStore.delete(key),
  async setItemAsync(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    if (Buffer.byteLength(value) > 2048) throw new Error("Value exceeds 2048 bytes");
    if (remainingWrites-- <= 0) throw new Error("Write interrupted");
    secureStore.set(key, Buffer.from(value).toString());
  },
}));

beforeEach(() => {
  secureStore.clear();
  remainingWrites = Infinity;
});

test("getItem returns the last of two concurrent writes", async () => {
  await fc.assert(
    fc.asyncProperty(anyKey, anyValue, anyValue, async (key, first, second) => {
      await Promise.all([sessionStorage.setItem(key, first), sessionStorage.setItem(key, second)]);
      expect(await sessionStorage.getItem(key)).toBe(second);
    }),
  );
});

test("removeItem leaves no chunk of any generation", async () => {
  await sessionStorage.setItem(AUTH_KEY, "a".repeat(3000));
  await sessionStorage.setItem(AUTH_KEY, "b".repeat(1000));
  await sessionStorage.removeItem(AUTH_KEY);
  expect(secureStore.size).toBe(0);
});

test("an interrupted write keeps the previous value", async () => {
  await sessionStorage.setItem(AUTH_KEY, "a".repeat(3000));
  remainingWrites = 3;
  await expect(sessionStorage.setItem(AUTH_KEY, "b".repeat(3000))).rejects.toThrow("Write interrupted");
  expect(await sessionStorage.getItem(AUTH_KEY)).toBe("a".repeat(3000));
});
