import { getServices } from "@context/services";
import type { PushSettings } from "@domain/notifications/push";
import { paths } from "@domain/store/paths";
import { noop, withTimeout } from "es-toolkit";
import { commit, docAt } from "../data/firestore";

const CLEAR_TIMEOUT_MS = 3000;

function writePushSettings(uid: string, settings: PushSettings): Promise<void> {
  return commit((batch) => batch.set(docAt(paths.settings(uid)), settings, { merge: true }));
}

/** Stores this device's push token and returns it. Returns null if the entry provides no PushSender. */
export async function registerPushToken(uid: string): Promise<string | null> {
  const push_token = (await getServices().push?.register()) ?? null;
  if (push_token) await writePushSettings(uid, { push_token });
  return push_token;
}

/**
 * Clears the signed-in user's token. It never rejects, because sign-out must work offline. The server
 * clears a leftover token when another account registers it.
 */
export async function clearPushToken(): Promise<void> {
  const { push, firebase } = getServices();
  const uid = firebase.auth.currentUser?.uid;
  if (!push || !uid) return;
  await withTimeout(() => writePushSettings(uid, { push_token: null }), CLEAR_TIMEOUT_MS).catch(noop);
}
