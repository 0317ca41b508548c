import { useGarage } from "@lib/vehicles/garage";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { FloatingButton } from "../ui/FloatingButton";
import { useVehicleChoice } from "./useVehicleChoice";

/** The floating wrench of a tab: straight to the part picker. */
export function QuickLogButton(): ReactElement | null {
  const { choose, sheet } = useVehicleChoice();
  if (!useGarage().data?.length) return null;
  return (
    <>
      <FloatingButton
        inTab
        icon="wrench"
        label="Log a part"
        onPress={() => choose(({ id }) => router.navigate(`/vehicles/${id}/parts/add`))}
      />
      {sheet}
    </>
  );
}
