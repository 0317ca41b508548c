import type { BuildLog } from "@domain/build-log/log";
import type { Milestone } from "@domain/build-log/milestone";
import type { PartRecord } from "@domain/build-log/record";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useBuildLog, useCompleteLog } from "@lib/build-log/log";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { LoadedScreen } from "../ui/LoadedScreen";
import { RouteVehicle } from "../vehicles/RouteVehicle";

const MISSING_ENTRY = {
  title: "This isn't in the log",
  message: "It was deleted, or only its owner can see it.",
};

export interface LogProps {
  vehicle: Vehicle;
  log: BuildLog;
}

interface Props<Entry> {
  ownerOnly?: boolean;
  children(entry: Entry, logProps: LogProps): ReactElement;
}

interface LoaderProps<Entry> extends Props<Entry> {
  findEntry(log: BuildLog): Entry | undefined;
  /** Renders as soon as the entry is found, without loading the remaining pages of the log. */
  acceptsPartialLog?: boolean;
}

function EntryLoader<Entry>({
  vehicle,
  findEntry,
  acceptsPartialLog,
  children,
}: LoaderProps<Entry> & { vehicle: Vehicle }): ReactElement {
  const loadedLog = useBuildLog(vehicle).data;
  const isLoadedLogSufficient = acceptsPartialLog && loadedLog && findEntry(loadedLog) !== undefined;
  const source = useCompleteLog(vehicle, { enabled: !isLoadedLogSufficient });
  const log = isLoadedLogSufficient ? loadedLog : source.data;
  const currentEntry = log && findEntry(log);

  // A screen that deletes its entry must stay mounted until it has navigated away.
  const [entry, setEntry] = useState(currentEntry);
  if (currentEntry !== undefined && currentEntry !== entry) setEntry(currentEntry);

  const data = log && (entry === undefined ? null : { entry, log });
  return (
    <LoadedScreen source={{ ...source, data }} missing={MISSING_ENTRY}>
      {(loaded) => children(loaded.entry, { vehicle, log: loaded.log })}
    </LoadedScreen>
  );
}

/** Loads the vehicle of the current route and its log, then renders the result of `findEntry`. */
export function RouteEntry<Entry>(props: LoaderProps<Entry>): ReactElement {
  return (
    <RouteVehicle ownerOnly={props.ownerOnly}>
      {(vehicle) => <EntryLoader {...props} vehicle={vehicle} />}
    </RouteVehicle>
  );
}

export function RouteRecord(props: Props<PartRecord>): ReactElement {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return (
    <RouteEntry
      key={recordId}
      acceptsPartialLog
      {...props}
      findEntry={({ records }) => records.find(({ id }) => id === recordId)}
    />
  );
}

export function RouteMilestone(props: Props<Milestone>): ReactElement {
  const { milestoneId } = useLocalSearchParams<{ milestoneId: string }>();
  return (
    <RouteEntry
      key={milestoneId}
      {...props}
      findEntry={({ milestones }) => milestones.find(({ id }) => id === milestoneId)}
    />
  );
}
