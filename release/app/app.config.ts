// Expo transpiles only this file. The tsx require hook lets it import other TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createNativeConfig, readSettings } from "./nativeConfig";

const settings = readSettings(
  "APP_ID",
  "FIREBASE_PROJECT_ID",
  "FIREBASE_API_KEY",
  "FIREBASE_APP_ID",
  "OPERATOR_NAME",
  "OPERATOR_EMAIL",
);

export default {
  ...createNativeConfig(settings.APP_ID, "./assets"),
  extra: {
    firebase: {
      projectId: settings.FIREBASE_PROJECT_ID,
      apiKey: settings.FIREBASE_API_KEY,
      appId: settings.FIREBASE_APP_ID,
    },
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
  },
} satisfies ExpoConfig;
