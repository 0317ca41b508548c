import { findDuplicatePartsCall, submitPartCall } from "@domain/catalog/calls";
import { asMember } from "../shared/callers";
import { serve, type FunctionSet } from "../shared/serve";
import { findDuplicateParts } from "./findDuplicateParts";
import { submitPart } from "./submitPart";

export function createCatalogFunctions(): FunctionSet {
  return {
    ...serve(findDuplicatePartsCall, asMember, findDuplicateParts),
    ...serve(submitPartCall, asMember, submitPart),
  };
}
