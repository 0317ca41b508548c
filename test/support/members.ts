import { randomBytes } from "node:crypto";
import type { Profile } from "@domain/accounts/profile";
import { paths } from "@domain/store/paths";
import { createProfile } from "@functions/accounts/createProfile";
import { getAuth } from "firebase-admin/auth";
import { docAt } from "./admin";

export interface Login {
  id: string;
  email: string;
  password: string;
}

export type Member = Login & Profile;

/** A word that no other test uses: tests share one database. */
export function unique(prefix = "t") {
  return prefix + randomBytes(5).toString("hex");
}

/** An Auth user that has not chosen a handle yet. */
export async function makeLogin(): Promise<Login> {
  const credentials = { email: `${unique()}@example.com`, password: unique("secret") };
  const { uid } = await getAuth().createUser(credentials);
  return { id: uid, ...credentials };
}

export async function makeMember({
  handle = unique(),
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
