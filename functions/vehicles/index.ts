import { deleteVehicleCall } from "@domain/vehicles/calls";
import type { StoredVehicle } from "@domain/vehicles/vehicle";
import type { ServerServices } from "../services";
import { asMember } from "../shared/callers";
import { onChange, type Change } from "../shared/onChange";
import { serve, type FunctionSet } from "../shared/serve";
import { deleteVehicle } from "./deleteVehicle";
import { vehicleChanged } from "./vehicleChanged";

export function createVehicleFunctions({ media }: ServerServices): FunctionSet {
  return {
    ...serve(deleteVehicleCall, asMember, (caller, { id }) => deleteVehicle(media, caller.id, id), {
      timeoutSeconds: 540,
    }),
    vehicleChanged: onChange("vehicles/{vehicleId}", (change: Change<StoredVehicle>) =>
      vehicleChanged(media, change),
    ),
  };
}
