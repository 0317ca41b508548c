import { paths } from "@domain/store/paths";
import { getFirestore } from "firebase-admin/firestore";
import { recountVehicle } from "../build-log/recount";
import type { StoredTotals } from "../build-log/totals";
import { readDoc, readDocs } from "../shared/firestore";
import { requireVehicleOwner } from "./requireVehicleOwner";

export async function finishImport(
  caller: { id: string },
  { vehicle_id }: { vehicle_id: string },
): Promise<void> {
  await requireVehicleOwner(caller.id, vehicle_id);
  const totals = await readDoc<StoredTotals>(paths.totals(caller.id, vehicle_id));
  if (totals?.is_recount_due) await recountVehicle(vehicle_id);
}

/** Recounts each vehicle whose bulk lease has expired, as it does when the app is closed between two chunks. */
export async function finishAbandonedImports(): Promise<void> {
  const leasedTotals = await readDocs<StoredTotals>(
    getFirestore().collectionGroup("totals").where("is_recount_due", "==", true),
  );
  for (const { id, covered_until = 0 } of leasedTotals) {
    if (covered_until < Date.now()) await recountVehicle(id);
  }
}
