import { useAccountState, type Account } from "@context/account";
import { getServices } from "@context/services";
import { useSession } from "@context/session";
import type { Credentials } from "@domain/accounts/credentials";
import { focusManager, onlineManager } from "@tanstack/react-query";
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  signInWithEmailAndPassword,
  type User,
} from "firebase/auth";
import { switchMirror } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { sendRead, sendWrite } from "../data/request";
import { validateSession } from "../data/validateSession";
import { discardAllReminders } from "../events/reminders";
import { clearPhotoCache } from "../media/clearPhotoCache";
import { clearPushToken } from "../notifications/pushToken";

const LAST_UID_KEY = "last-uid";

/** Leads the uid in `useSession` while that user's offline cache is loading. */
let targetUid: string | null | undefined;

/** A full or failing device storage must not interrupt a sign-in or a sign-out. */
function logStorageFailure(error: unknown): void {
  console.warn("Failed to update the device storage", error);
}

function storeLastUid(uid: string | null): Promise<void> {
  const { sessionStorage } = getServices();
  const update = uid ? sessionStorage.setItem(LAST_UID_KEY, uid) : sessionStorage.removeItem(LAST_UID_KEY);
  return update.catch(logStorageFailure);
}

/** Clears the user data that the device does not keep per uid. */
function clearSharedDeviceData(): void {
  void discardAllReminders();
  clearPhotoCache().catch(logStorageFailure);
  getServices().files.deleteExports().catch(logStorageFailure);
}

async function switchUser(uid: string | null): Promise<void> {
  if (uid === targetUid) return;
  // A signed-out start clears too, because the app can be closed while its session is expired.
  if (targetUid || !uid) clearSharedDeviceData();
  targetUid = uid;
  // Unmounts the previous user's screens first, so that none of them refills the cache.
  if (useSession.getState().uid) useSession.setState({ uid: null, token: null });
  await switchMirror(uid);
  if (uid === targetUid) useSession.setState({ uid });
}

function getAccount({ email, emailVerified, providerData }: User): Account {
  const hasPassword = providerData.some(({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID);
  return { email: email ?? "", isEmailVerified: emailVerified, hasPassword };
}

/** Keeps the screens mounted under a sign-in prompt, so that unsaved input survives. */
async function suspendSession(): Promise<void> {
  useAccountState.setState({ prompt: "sessionExpired" });
  // The next start must not show this user's cached data.
  await storeLastUid(null);
}

function resumeSession(): void {
  if (useAccountState.getState().prompt !== "sessionExpired") return;
  useAccountState.setState({ prompt: null });
  void queryClient.invalidateQueries();
}

async function handleSignedIn(user: User): Promise<void> {
  useAccountState.setState({ account: getAccount(user), endedSinceLastRun: false });
  await switchUser(user.uid);
  resumeSession();
  await storeLastUid(user.uid);
  // An expired token cannot be refreshed offline. Auth notifies again after the refresh.
  const token = await user.getIdToken().catch(() => null);
  if (token && user.uid === targetUid) useSession.setState({ token });
}

async function clearSession(): Promise<void> {
  await switchUser(null);
  resumeSession();
  await storeLastUid(null);
}

async function handleSignedOut(): Promise<void> {
  const endedWhileRunning = useAccountState.getState().account !== null;
  if (endedWhileRunning) return suspendSession();
  if (targetUid) useAccountState.setState({ endedSinceLastRun: true });
  await clearSession();
}

/** Starts as the device's last user without waiting for Auth, which can stall for 30 s on a bad network. */
export async function startSession(): Promise<void> {
  const { sessionStorage, firebase } = getServices();
  const lastUid = await sessionStorage.getItem(LAST_UID_KEY).catch(() => null);
  if (lastUid) await switchUser(lastUid);
  onIdTokenChanged(firebase.auth, (user) => void (user ? handleSignedIn(user) : handleSignedOut()));
  focusManager.subscribe((isFocused) => {
    if (isFocused) void validateSession();
  });
}

/**
 * Empties the query cache and its offline copy, so that cached data of an unexpected shape cannot crash every
 * start. Does nothing offline, where the data could not be read again.
 */
export async function resetCache(): Promise<void> {
  if (!targetUid || !onlineManager.isOnline()) return;
  await switchMirror(null);
  await switchMirror(targetUid);
}

export async function signUp({ email, password }: Credentials): Promise<void> {
  await sendWrite(() => createUserWithEmailAndPassword(getServices().firebase.auth, email, password));
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await sendRead(() => signInWithEmailAndPassword(getServices().firebase.auth, email, password));
}

/** Signs out on this device and wipes its offline copy, without any request. */
export async function endLocalSession(): Promise<void> {
  // Cleared first, so that `handleSignedOut` does not treat this as an expired session.
  useAccountState.setState({ account: null });
  await Promise.all([clearSession(), getServices().firebase.auth.signOut()]);
}

export async function signOut(): Promise<void> {
  await clearPushToken();
  await endLocalSession();
}
