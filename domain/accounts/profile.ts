import { z } from "zod";
import type { Instant } from "../store/documents";

export interface Profile {
  id: string;
  /** As its owner typed it. Permanent. */
  handle: string;
  /** The handle in lower case, for searching. */
  handle_key: string;
  avatar_url: string | null;
  bio: string | null;
  garage_public: boolean;
  is_moderator: boolean;
  suspended: boolean;
  created_at: Instant;
}

/** The fields that identify a user in lists and in other documents. */
export type ProfileSummary = Pick<Profile, "id" | "handle" | "avatar_url">;

/** A suspension hides the garage without changing `garage_public`, so lifting it restores the owner's choice. */
export function isGarageVisible(profile: Profile | null): boolean {
  return profile !== null && profile.garage_public && !profile.suspended;
}

export const HANDLE_LENGTH = { min: 3, max: 20 } as const;
export const MAX_BIO = 160;
export const HANDLE_TAKEN = "That handle is taken";

export const handleSchema = z
  .string()
  .trim()
  .overwrite((typed) => typed.replace(/^@/, ""))
  .regex(/^\w*$/, "Use only letters, digits and underscores")
  .min(HANDLE_LENGTH.min, `Use at least ${HANDLE_LENGTH.min} characters`)
  .max(HANDLE_LENGTH.max, `Use at most ${HANDLE_LENGTH.max} characters`);

export const newProfileSchema = z.object({
  handle: handleSchema,
  garage_public: z.boolean("Choose who can see your garage"),
  accepted_guidelines: z.literal(true, "Agree to the guidelines to continue"),
});
export type NewProfile = z.infer<typeof newProfileSchema>;
