import type { FirebaseClients } from "@context/services";
import type { PushSender } from "@domain/notifications/push";
import { noop } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { onAuthStateChanged } from "firebase/auth";
import { doc, onSnapshot, type Unsubscribe } from "firebase/firestore";
import Toast from "react-native-toast-message";
import { getPushOutboxPath, type PushOutbox } from "./pushOutbox";

/** The app half of the development push gateway. After `register`, it shows each push as a toast. */
export function createOutboxPushReceiver({ auth, db }: FirebaseClients): Pick<PushSender, "register"> {
  let unsubscribe: Unsubscribe | undefined;
  onAuthStateChanged(auth, (user) => {
    if (!user) unsubscribe?.();
  });

  return {
    async register() {
      await auth.authStateReady();
      if (!auth.currentUser) throw new Error("register() requires a signed-in user.");
      // A new token per registration excludes the push that an earlier session left in the outbox.
      const token = `dev-${randomUUID()}`;
      unsubscribe?.();
      unsubscribe = onSnapshot(
        doc(db, getPushOutboxPath(auth.currentUser.uid)),
        (snapshot) => {
          const outbox = snapshot.data() as PushOutbox | undefined;
          if (outbox?.token === token) Toast.show({ text1: outbox.title, position: "top" });
        },
        // Sign-out can deny the listener before it is removed.
        noop,
      );
      return token;
    },
  };
}
