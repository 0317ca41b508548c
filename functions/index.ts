import { accountFunctions } from "./accounts";
import { createBuildLogFunctions } from "./build-log";
import type { ServerServices } from "./services";
import type { FunctionSet } from "./shared/serve";
import { vehicleFunctions } from "./vehicles";

/** Every Cloud Function by its deployed name. The entry initializes firebase-admin first. */
export function createFunctions(services: ServerServices): FunctionSet {
  return {
    ...accountFunctions(),
    ...vehicleFunctions(services),
    ...createBuildLogFunctions(services),
  };
}
