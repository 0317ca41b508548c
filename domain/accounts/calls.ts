import { z } from "zod";
import type { Call } from "../store/calls";
import { newProfileSchema, type NewProfile, type Profile } from "./profile";

export const createProfileCall: Call<NewProfile, Profile> = {
  name: "createProfile",
  input: newProfileSchema,
  limit: { calls: 20, per: "minute" },
};

export const setGarageVisibilityCall: Call<Pick<Profile, "garage_public">> = {
  name: "setGarageVisibility",
  input: z.object({ garage_public: z.boolean() }),
  limit: { calls: 20, per: "minute" },
};
