import type { Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { createProfile } from "@functions/accounts/createProfile";
import { sample } from "es-toolkit";
import { getAuth } from "firebase-admin/auth";
import { docAt } from "./admin";

export interface Login {
  id: string;
  email: string;
  password: string;
}

export type Member = Login & Profile;

/** Without digits or vowels, a random suffix cannot be parsed as a year, a size or a word. */
const SUFFIX_LETTERS = [..."bdhlmpqrvw"];

/** Appends a random suffix to `prefix`, because all tests share one database. */
export function createUniqueName(prefix = "t") {
  return prefix + Array.from({ length: 10 }, () => sample(SUFFIX_LETTERS)).join("");
}

/** An Auth user that has not chosen a handle yet. */
export async function makeLogin(): Promise<Login> {
  const credentials = { email: `${createUniqueName()}@example.com`, password: createUniqueName("secret") };
  const { uid } = await getAuth().createUser(credentials);
  return { id: uid, ...credentials };
}

export async function makeMember({
  handle = createUniqueName(),
  garage_public = true,
  moderator = false,
} = {}): Promise<Member> {
  const login = await makeLogin();
  const profile = await createProfile(login, { handle, garage_public });
  if (moderator) {
    await getAuth().setCustomUserClaims(login.id, { moderator });
    await docAt(paths.profile(login.id)).update({ is_moderator: true });
  }
  return { ...login, ...profile, is_moderator: moderator };
}
