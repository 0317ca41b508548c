import { Button } from "@components/ui/Button";
import { Screen, TabHeader } from "@components/ui/Screen";
import { GarageList } from "@components/vehicles/GarageList";
import { QuickLogButton } from "@components/vehicles/QuickLogButton";
import { countOf } from "@domain/values/numbers";
import { useGarageTotals } from "@lib/build-log/totals";
import { useGarage } from "@lib/vehicles/garage";
import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function GarageRoute(): ReactElement {
  const vehicles = useGarage().data ?? [];
  const totals = useGarageTotals().data;
  const parts = sumBy(vehicles, (vehicle) => (totals?.[vehicle.id] ?? vehicle).part_count);
  const stocked = vehicles.length > 0;
  return (
    <Screen>
      <TabHeader
        title="Garage"
        subtitle={
          stocked
            ? `${countOf(vehicles.length, "vehicle")} · ${countOf(parts, "part")}`
            : "Room for as many as you own"
        }
        action={
          stocked && (
            <Button
              size="pill"
              icon="plus"
              label="Add vehicle"
              onPress={() => router.navigate("/vehicles/new")}
            />
          )
        }
      />
      <GarageList />
      <QuickLogButton />
    </Screen>
  );
}
