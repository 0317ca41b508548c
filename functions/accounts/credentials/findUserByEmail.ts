import { getAuth, type UserRecord } from "firebase-admin/auth";
import { ignoreMissingUser } from "../../shared/ignoreMissingUser";

export function findUserByEmail(email: string): Promise<UserRecord | null> {
  return getAuth().getUserByEmail(email).catch(ignoreMissingUser);
}
