import { services } from "@context/services";
import { useSession } from "@context/session";
import type { Credentials } from "@domain/accounts/credentials";
import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithEmailAndPassword,
  type User,
} from "firebase/auth";
import { switchMirror } from "../data/mirror";
import { read, write } from "../data/request";
import { clearPushToken } from "../notifications/pushToken";

const LAST_UID = "last-uid";

let wanted: string | null | undefined;

async function become(uid: string | null): Promise<void> {
  if (uid === wanted) return;
  wanted = uid;
  // The last user's screens go first, so that none of them refills the cache.
  if (useSession.getState().uid) useSession.setState({ uid: null, token: null });
  await switchMirror(uid);
  if (uid === wanted) useSession.setState({ uid });
}

async function follow(user: User | null): Promise<void> {
  const { sessionStorage } = services();
  await become(user?.uid ?? null);
  await (user ? sessionStorage.setItem(LAST_UID, user.uid) : sessionStorage.removeItem(LAST_UID));
  // Offline, an expired token cannot be renewed. Auth reports again once it is.
  const token = await user?.getIdToken().catch(() => null);
  if (token && user?.uid === wanted) useSession.setState({ token });
}

/** Starts as whoever used this device last, without waiting for Auth, which can stall for 30 s on a bad network. */
export async function startSession(): Promise<void> {
  const { sessionStorage, firebase } = services();
  const lastUid = await sessionStorage.getItem(LAST_UID).catch(() => null);
  if (lastUid) await become(lastUid);
  onIdTokenChanged(firebase.auth, (user) => void follow(user));
}

export async function signUp({ email, password }: Credentials): Promise<void> {
  await write(() => createUserWithEmailAndPassword(services().firebase.auth, email, password));
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await read(() => signInWithEmailAndPassword(services().firebase.auth, email, password));
}

export async function signOut(): Promise<void> {
  await clearPushToken();
  await services().firebase.auth.signOut();
}
