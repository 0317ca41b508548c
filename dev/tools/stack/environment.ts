import { getApps, initializeApp } from "firebase-admin/app";
import { LOOPBACK, PROJECT_ID } from "../../stand-ins/ports";
import type { Stack } from "./layout";

/** Keeps Expo, the Firebase CLI and Google's libraries from contacting any host other than loopback. */
export const LOOPBACK_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  NO_UPDATE_NOTIFIER: "1",
  // Without it, discovering the functions takes a random port that another stack may need.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
};

/** Points firebase-admin in this process at a stack, so that the server's handlers can be called directly. */
export function connectAdmin({ ports }: Stack): void {
  Object.assign(process.env, LOOPBACK_ENVIRONMENT, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
  if (getApps().length === 0) initializeApp({ projectId: PROJECT_ID });
}
