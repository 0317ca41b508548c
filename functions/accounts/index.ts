import { createProfileCall, setGarageVisibilityCall } from "@domain/accounts/calls";
import type { Profile } from "@domain/accounts/profile";
import type { ServerServices } from "../services";
import { asAccount, asMember } from "../shared/callers";
import { onChange, type Change } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { createProfile } from "./createProfile";
import { finishVisibilityChange, setGarageVisibility } from "./garageVisibility";
import { assertHandleAllowed } from "./handlePolicy";
import { syncAvatar } from "./syncAvatar";

export function createAccountFunctions(services: ServerServices): FunctionSet {
  return {
    ...serve(createProfileCall, asAccount, (account, input) => {
      assertHandleAllowed(input.handle);
      return createProfile(account, input);
    }),
    ...serve(setGarageVisibilityCall, asMember, setGarageVisibility),
    finishVisibilityChange: onChange("profiles/{uid}", finishVisibilityChange),
    syncAvatar: onChange("profiles/{uid}", (change: Change<Profile>) => syncAvatar(services.media, change)),
  };
}
