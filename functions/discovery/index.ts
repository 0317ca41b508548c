import type { Follow } from "@domain/discovery/follow";
import type { ServerServices } from "../services";
import type { FunctionSet } from "../shared/callables";
import { createWriteTrigger, type Change } from "../shared/triggers";
import { handleFollowChange } from "./follows";

export function createDiscoveryFunctions(services: ServerServices): FunctionSet {
  return {
    handleFollowChange: createWriteTrigger("follows/{followId}", (change: Change<Follow>) =>
      handleFollowChange(services, change),
    ),
  };
}
