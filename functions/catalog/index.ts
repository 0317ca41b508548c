import { findDuplicatePartsCall, submitPartCall } from "@domain/catalog/calls";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireMember } from "../shared/callers";
import { findDuplicateParts } from "./findDuplicateParts";
import { submitPart } from "./submitPart";

export function createCatalogFunctions(): FunctionSet {
  return {
    ...createCallable(findDuplicatePartsCall, requireMember, findDuplicateParts),
    ...createCallable(submitPartCall, requireMember, submitPart),
  };
}
