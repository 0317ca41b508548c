import { createProfileCall, setGarageVisibilityCall } from "@domain/accounts/calls";
import { asAccount, asMember } from "../shared/callers";
import { onChange } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { createProfile } from "./createProfile";
import { finishVisibilityChange, setGarageVisibility } from "./garageVisibility";

export function accountFunctions(): FunctionSet {
  return {
    ...serve(createProfileCall, asAccount, createProfile),
    ...serve(setGarageVisibilityCall, asMember, setGarageVisibility),
    finishVisibilityChange: onChange("profiles/{uid}", finishVisibilityChange),
  };
}
