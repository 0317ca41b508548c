import { FirebaseAuthError, getAuth, type UserRecord } from "firebase-admin/auth";

export async function findUserByEmail(email: string): Promise<UserRecord | null> {
  try {
    return await getAuth().getUserByEmail(email);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return null;
    throw error;
  }
}
