import { buildTimeline, getTimelineTypes, type TimelineType } from "@domain/build-log/timeline";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useCompleteLog, useIsOwner } from "@lib/build-log/log";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { Button } from "../../ui/Button";
import { ChipChoice } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { FloatingButton } from "../../ui/FloatingButton";
import { useSectionName, type VehicleSection } from "../../vehicles/section";
import { createTimelineRows, TIMELINE_TYPE_STYLES } from "./timelineRows";

const SECTION_NAME = "timeline";

export function useTimelineSection(vehicle: Vehicle): VehicleSection {
  const isOwner = useIsOwner(vehicle);
  // The timeline needs the whole log, so it waits until the section is open.
  const isOpen = useSectionName() === SECTION_NAME;
  const source = useCompleteLog(vehicle, { enabled: isOpen });
  const log = isOpen ? source.data : undefined;
  const entries = useMemo(() => (log ? buildTimeline(log) : []), [log]);
  const types = useMemo(() => getTimelineTypes(entries), [entries]);

  const [selectedType, setSelectedType] = useState<TimelineType | null>(null);
  // The last entry of the selected type may have been deleted.
  const activeType = types.find((type) => type === selectedType) ?? null;
  const rows = useMemo(() => {
    const visibleEntries = entries.filter(({ type }) => activeType === null || type === activeType);
    return log && createTimelineRows({ vehicle, log }, visibleEntries);
  }, [vehicle, log, entries, activeType]);

  const typeOptions = [
    { value: null, label: "All" },
    ...types.map((type) => ({ value: type, ...TIMELINE_TYPE_STYLES[type] })),
  ];
  const openForm = (): void => {
    // A filter could hide the new milestone.
    setSelectedType(null);
    router.navigate(`/vehicles/${vehicle.id}/milestones/new`);
  };

  return {
    name: SECTION_NAME,
    label: "Timeline",
    header: types.length > 1 && (
      <ChipChoice label="Show" options={typeOptions} value={activeType} onChange={setSelectedType} />
    ),
    rows: { ...source, data: rows },
    empty: isOwner ? (
      <EmptyState
        art="flag-outline"
        title="No milestones yet"
        message="Start with the day you got it. Parts join the timeline as they go on."
      >
        <Button kind="tinted" size="small" icon="plus" label="Log the first one" onPress={openForm} />
      </EmptyState>
    ) : (
      <EmptyState
        art="flag-outline"
        title="No milestones yet"
        message="Follow this build to see its story unfold."
      />
    ),
    pinned: isOwner && <FloatingButton icon="flag-plus" label="Add milestone" onPress={openForm} />,
  };
}
