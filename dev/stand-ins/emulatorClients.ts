import type { FirebaseClients } from "@context/services";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { createFirestore } from "../../release/app/services/firestore";
import { PROJECT_ID, type Ports } from "./ports";

export const API_KEY = "demo-key";

interface EmulatorOptions {
  host: string;
  ports: Ports;
  persistence: Persistence;
  /** Needed only where one process holds several clients. */
  appName?: string;
}

export function createEmulatorClients({
  host,
  ports,
  persistence,
  appName,
}: EmulatorOptions): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: API_KEY }, appName);
  const auth = initializeAuth(app, { persistence });
  const db = createFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, db, functions };
}
