import { createAccountFunctions } from "./accounts";
import { createCredentialFunctions } from "./accounts/credentials";
import { createAccountDeletionFunctions } from "./accounts/deletion";
import { createBuildLogFunctions } from "./build-log";
import { createCatalogFunctions } from "./catalog";
import { createCommentFunctions } from "./comments";
import { createDiscoveryFunctions } from "./discovery";
import { createEventFunctions } from "./events";
import { createModerationFunctions } from "./moderation";
import { createNotificationFunctions } from "./notifications";
import { createSafetyFunctions } from "./safety";
import type { ServerServices } from "./services";
import type { FunctionSet } from "./shared/callables";
import { createTransferFunctions } from "./transfer";
import { createVehicleFunctions } from "./vehicles";

/** Every Cloud Function by its deployed name. The entry initializes firebase-admin first. */
export function createFunctions(services: ServerServices): FunctionSet {
  return {
    ...createAccountFunctions(services),
    ...createAccountDeletionFunctions(services),
    ...createCatalogFunctions(),
    ...createModerationFunctions(services),
    ...createCredentialFunctions(services.mail),
    ...createDiscoveryFunctions(services),
    ...createCommentFunctions(services),
    ...createNotificationFunctions(),
    ...createVehicleFunctions(services),
    ...createBuildLogFunctions(services),
    ...createTransferFunctions(),
    ...createEventFunctions(services),
    ...createSafetyFunctions(services),
  };
}
