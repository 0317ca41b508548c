import type { FirebaseClients, Operator, Services } from "@context/services";
import { getReactNativePersistence } from "firebase/auth";
import { Linking } from "react-native";
import { DatePicker } from "./services/DatePicker";
import { files } from "./services/files";
import { createHttpMediaStore } from "./services/httpMediaStore";
import { maps } from "./services/maps";
import { notifications } from "./services/notifications";
import { printer } from "./services/printer";
import { putFile } from "./services/putFile";
import { sessionStorage } from "./services/sessionStorage";
import { sharing } from "./services/sharing";

export const authPersistence = getReactNativePersistence(sessionStorage);

/** Combines the native modules with a backend. Shared by the release entry and the development build. */
export function createNativeServices(
  firebase: FirebaseClients,
  photosUrl: string,
  operator: Operator,
): Services {
  return {
    operator,
    firebase,
    media: createHttpMediaStore(photosUrl, firebase.auth, putFile),
    sessionStorage,
    DatePicker,
    maps,
    sharing,
    files,
    printer,
    notifications,
    openSettings: () => Linking.openSettings(),
  };
}
