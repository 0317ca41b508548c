import type { Vehicle } from "@domain/vehicles/vehicle";
import { useCompleteLog } from "@lib/build-log/log";
import { shownData } from "@lib/data/loadable";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { formatVehicleLabel } from "../catalog/formatVehicleLabel";
import { ErrorState } from "../ui/EmptyState";
import { Menu, MenuRow } from "../ui/MenuRow";
import { ConnectionBanner } from "../ui/Notice";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionTitle } from "../ui/SectionTitle";
import { RowsSkeleton } from "../ui/Skeleton";
import { ExportMenus } from "./ExportMenus";
import { PastImports } from "./PastImports";

export function TransferScreen({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const source = useCompleteLog(vehicle);
  const log = shownData(source);
  return (
    <ScrollScreen title="Import and export" subtitle={formatVehicleLabel(vehicle)}>
      <ConnectionBanner source={source} />
      <SectionTitle minor title="Bring in" />
      <Menu>
        <MenuRow
          icon="tray-arrow-down"
          iconTone="blue"
          label="Import parts"
          detail="From a spreadsheet or a forum list"
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/import`)}
        />
      </Menu>
      {log && <ExportMenus vehicle={vehicle} log={log} />}
      {log && <PastImports vehicle={vehicle} log={log} />}
      {!log &&
        (source.error ? (
          <ErrorState error={source.error} onRetry={() => source.refetch()} />
        ) : (
          <RowsSkeleton count={4} />
        ))}
    </ScrollScreen>
  );
}
