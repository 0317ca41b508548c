import type { BuildLog } from "@domain/build-log/log";
import { filterByState } from "@domain/build-log/partList";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useBuildLog, useIsOwner } from "@lib/build-log/log";
import { router } from "expo-router";
import { useMemo } from "react";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { FloatingButton } from "../../ui/FloatingButton";
import { Row } from "../../ui/Layout";
import type { SectionRow, VehicleSection } from "../../vehicles/section";
import { PartsHeader } from "./PartsHeader";
import { createCategoryRows, createUnfittedRows } from "./recordRows";

function createRows(log: BuildLog): SectionRow[] {
  return [
    ...createCategoryRows(log, filterByState(log.records, "installed")),
    ...createUnfittedRows(log, log.records),
  ];
}

export function usePartsSection(vehicle: Vehicle): VehicleSection {
  const isOwner = useIsOwner(vehicle);
  const source = useBuildLog(vehicle);
  const log = source.data;
  const rows = useMemo(() => log && createRows(log), [log]);
  const recordCount = log?.records.length ?? 0;
  const openPicker = (): void => router.navigate(`/vehicles/${vehicle.id}/parts/add`);

  return {
    name: "parts",
    label: "Parts",
    header: recordCount > 0 && <PartsHeader vehicle={vehicle} recordCount={recordCount} />,
    rows: { ...source, data: rows },
    empty: isOwner ? (
      <EmptyState
        art="wrench-outline"
        title="No parts yet"
        message="Log what's on it, or what you're planning."
      >
        <Row>
          <Button kind="tinted" size="small" icon="magnify" label="Find a part" onPress={openPicker} />
          <Button
            kind="secondary"
            size="small"
            icon="tray-arrow-down"
            label="Import a list"
            onPress={() => router.navigate(`/vehicles/${vehicle.id}/import`)}
          />
        </Row>
      </EmptyState>
    ) : (
      <EmptyState
        art="wrench-outline"
        title="No parts yet"
        message="Follow this build to see the first one go on."
      />
    ),
    pinned: isOwner && (
      <>
        <FloatingButton
          isSecondary
          icon="flag-plus"
          label="Add milestone"
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/milestones/new`)}
        />
        <FloatingButton icon="wrench" label="Add part" onPress={openPicker} />
      </>
    ),
  };
}
