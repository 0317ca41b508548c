import type { FirebaseApp } from "firebase/app";
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from "firebase/firestore";

/**
 * The app keeps its own cache, so the SDK releases each document after use. By default it retains up to 40 MB,
 * and a repeated query then checks every retained document that the server has deleted with a request of its own.
 */
export function createFirestore(app: FirebaseApp): Firestore {
  return initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
}
