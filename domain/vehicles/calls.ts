import { z } from "zod";
import type { Call } from "../store/calls";
import { idSchema } from "../store/documents";

export const deleteVehicleCall: Call<{ id: string }> = {
  name: "deleteVehicle",
  input: z.object({ id: idSchema }),
  limit: { calls: 60, per: "minute" },
};
