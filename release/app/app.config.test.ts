import { afterEach, beforeEach, expect, test, vi } from "vitest";

const SETTINGS = {
  APP_ID: "com.example.wrenchfolio",
  FIREBASE_PROJECT_ID: "project-id",
  FIREBASE_API_KEY: "api-key",
  FIREBASE_APP_ID: "app-id",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
  OPERATOR_NAME: "Example Motors",
  OPERATOR_EMAIL: "help@example.com",
};

async function loadConfig() {
  vi.resetModules();
  return (await import("./app.config")).default;
}

beforeEach(() => {
  for (const [name, value] of Object.entries(SETTINGS)) vi.stubEnv(name, value);
});

afterEach(() => void vi.unstubAllEnvs());

test.each(Object.keys(SETTINGS))("a missing %s fails the build by name", async (name) => {
  vi.stubEnv(name, "");
  await expect(loadConfig()).rejects.toThrow(`Missing settings: ${name}.`);
});

test("the identifiers come from the settings", async () => {
  expect(await loadConfig()).toMatchObject({
    ios: { bundleIdentifier: SETTINGS.APP_ID },
    android: { package: SETTINGS.APP_ID },
    extra: { firebase: { projectId: "project-id", apiKey: "api-key", appId: "app-id" } },
  });
});

test("the operator comes from the settings", async () => {
  expect((await loadConfig()).extra.operator).toEqual({ name: "Example Motors", email: "help@example.com" });
});

test("the Maps keys are passed to the react-native-maps plugin", async () => {
  expect((await loadConfig()).plugins).toContainEqual([
    "react-native-maps",
    { iosGoogleMapsApiKey: "ios-key", androidGoogleMapsApiKey: "android-key" },
  ]);
});
