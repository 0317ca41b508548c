import { createProfileCall, setGarageVisibilityCall } from "@domain/accounts/calls";
import type { Profile } from "@domain/accounts/profile";
import type { ServerServices } from "../services";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireAccount, requireMember } from "../shared/callers";
import { createWriteTrigger, type Change } from "../shared/triggers";
import { createProfile } from "./createProfile";
import { finishVisibilityChange, setGarageVisibility } from "./garageVisibility";
import { assertHandleAllowed } from "./handlePolicy";
import { syncAvatar } from "./syncAvatar";

export function createAccountFunctions(services: ServerServices): FunctionSet {
  return {
    ...createCallable(createProfileCall, requireAccount, (account, input) => {
      assertHandleAllowed(input.handle);
      return createProfile(account, input);
    }),
    ...createCallable(setGarageVisibilityCall, requireMember, setGarageVisibility),
    finishVisibilityChange: createWriteTrigger("profiles/{uid}", finishVisibilityChange),
    syncAvatar: createWriteTrigger("profiles/{uid}", (change: Change<Profile>) =>
      syncAvatar(services.media, change),
    ),
  };
}
