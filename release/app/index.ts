import type { Operator } from "@context/services";
import { createApp } from "@wrenchfolio/mobile/createApp";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFunctions } from "firebase/functions";
import { authPersistence, createNativeServices } from "./nativeServices";
import { syncNativeAppearance } from "./services/appearance";
import { createFirestore } from "./services/firestore";

const app = initializeApp(Constants.expoConfig?.extra?.firebase as FirebaseOptions);
const firebase = {
  auth: initializeAuth(app, { persistence: authPersistence }),
  db: createFirestore(app),
  functions: getFunctions(app),
};
const photosUrl = `https://${firebase.functions.region}-${app.options.projectId}.cloudfunctions.net/photos`;
const operator = Constants.expoConfig?.extra?.operator as Operator;

syncNativeAppearance();
registerRootComponent(createApp(createNativeServices(firebase, photosUrl, operator)));
