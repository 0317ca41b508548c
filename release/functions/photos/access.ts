import { isGarageVisible, type Profile } from "@domain/accounts/profile";
import type { PhotoLocation } from "@domain/media/photos";
import { paths } from "@domain/store/paths";
import { requireMember, requireSession } from "@functions/shared/callers";
import { readDoc } from "@functions/shared/firestore";
import type { Request } from "express";
import { getAuth, type DecodedIdToken } from "firebase-admin/auth";
import { HttpsError } from "firebase-functions/https";

/** A token that does not verify counts as none. */
async function tokenOf(request: Request): Promise<DecodedIdToken | undefined> {
  const [, token] = /^Bearer (.+)$/.exec(request.get("Authorization") ?? "") ?? [];
  if (!token) return undefined;
  return getAuth()
    .verifyIdToken(token)
    .catch(() => undefined);
}

export async function requireOwner(request: Request, { ownerId }: PhotoLocation): Promise<void> {
  // A suspended owner may still read, for the account export.
  const guard = request.method === "GET" ? requireSession : requireMember;
  const caller = await guard(await tokenOf(request));
  if (caller.id !== ownerId) throw new HttpsError("permission-denied", "That photo belongs to someone else.");
}

export async function isPublic({ kind, ownerId }: PhotoLocation): Promise<boolean> {
  if (kind !== "vehicle") return kind === "avatar";
  return isGarageVisible(await readDoc<Profile>(paths.profile(ownerId)));
}
