import { deleteVehicleCall } from "@domain/vehicles/calls";
import type { StoredVehicle } from "@domain/vehicles/vehicle";
import type { ServerServices } from "../services";
import { createCallable, type FunctionSet } from "../shared/callables";
import { requireMember } from "../shared/callers";
import { createWriteTrigger, type Change } from "../shared/triggers";
import { deleteVehicle } from "./deleteVehicle";
import { handleVehicleChange } from "./handleVehicleChange";

export function createVehicleFunctions({ media }: ServerServices): FunctionSet {
  return {
    ...createCallable(
      deleteVehicleCall,
      requireMember,
      (caller, { id }) => deleteVehicle(media, caller.id, id),
      {
        timeoutSeconds: 540,
      },
    ),
    handleVehicleChange: createWriteTrigger("vehicles/{vehicleId}", (change: Change<StoredVehicle>) =>
      handleVehicleChange(media, change),
    ),
  };
}
