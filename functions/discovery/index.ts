import type { Follow } from "@domain/discovery/follow";
import type { ServerServices } from "../services";
import { onChange, type Change } from "../shared/onChange";
import type { FunctionSet } from "../shared/serve";
import { handleFollowChange } from "./follows";

export function createDiscoveryFunctions(services: ServerServices): FunctionSet {
  return {
    handleFollowChange: onChange("follows/{followId}", (change: Change<Follow>) =>
      handleFollowChange(services, change),
    ),
  };
}
