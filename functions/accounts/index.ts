import { createProfileCall, setGarageVisibilityCall } from "@domain/accounts/calls";
import type { Profile } from "@domain/accounts/profile";
import type { ServerServices } from "../services";
import { asAccount, asMember } from "../shared/callers";
import { onChange, type Change } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { createProfile } from "./createProfile";
import { finishVisibilityChange, setGarageVisibility } from "./garageVisibility";
import { syncAvatar } from "./syncAvatar";

export function createAccountFunctions(services: ServerServices): FunctionSet {
  return {
    ...serve(createProfileCall, asAccount, createProfile),
    ...serve(setGarageVisibilityCall, asMember, setGarageVisibility),
    finishVisibilityChange: onChange("profiles/{uid}", finishVisibilityChange),
    syncAvatar: onChange("profiles/{uid}", (change: Change<Profile>) => syncAvatar(services.media, change)),
  };
}
