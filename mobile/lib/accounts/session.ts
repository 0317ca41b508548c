import { useAccountState, type Account } from "@context/account";
import { getServices } from "@context/services";
import { useSession } from "@context/session";
import type { Credentials } from "@domain/accounts/credentials";
import { focusManager } from "@tanstack/react-query";
import { toastProblem } from "@utils/toast";
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  signInWithEmailAndPassword,
  type User,
} from "firebase/auth";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { switchMirror } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { sendRead, sendWrite } from "../data/request";
import { validateSession } from "../data/validateSession";
import { discardAllReminders } from "../events/reminders";
import { clearPushToken } from "../notifications/pushToken";

const LAST_UID_KEY = "last-uid";

/** Leads the uid in `useSession` while that user's offline cache is loading. */
let targetUid: string | null | undefined;

async function switchUser(uid: string | null): Promise<void> {
  if (uid === targetUid) return;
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
  // Without a token the rules would reject, and so terminate, every snapshot listener.
  void disableNetwork(getServices().firebase.db);
  // The next start must not show this user's cached data.
  await getServices().sessionStorage.removeItem(LAST_UID_KEY);
}

function resumeSession(): void {
  if (useAccountState.getState().prompt !== "sessionExpired") return;
  useAccountState.setState({ prompt: null });
  void enableNetwork(getServices().firebase.db).then(() => queryClient.invalidateQueries());
}

async function handleSignedIn(user: User): Promise<void> {
  useAccountState.setState({ account: getAccount(user) });
  await switchUser(user.uid);
  resumeSession();
  await getServices().sessionStorage.setItem(LAST_UID_KEY, user.uid);
  // An expired token cannot be refreshed offline. Auth notifies again after the refresh.
  const token = await user.getIdToken().catch(() => null);
  if (token && user.uid === targetUid) useSession.setState({ token });
}

async function clearSession(): Promise<void> {
  await switchUser(null);
  resumeSession();
  await getServices().sessionStorage.removeItem(LAST_UID_KEY);
  await discardAllReminders();
}

async function handleSignedOut(): Promise<void> {
  const endedWhileRunning = useAccountState.getState().account !== null;
  if (endedWhileRunning) return suspendSession();
  const endedSinceLastRun = Boolean(targetUid);
  await clearSession();
  if (endedSinceLastRun) toastProblem("Your session has ended. Sign in again.");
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
