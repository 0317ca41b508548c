import { getChangesSincePreviousRun } from "@domain/build-log/dyno";
import type { Milestone } from "@domain/build-log/milestone";
import { useIsOwner } from "@lib/build-log/log";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { PhotoMosaic } from "../PhotoMosaic";
import type { LogProps } from "../RouteEntry";
import { BuildSnapshot } from "../timeline/BuildSnapshot";
import { DynoChart } from "./DynoChart";
import { MilestoneSummary } from "./MilestoneSummary";

/** The page of one milestone, followed by the build as it was on that day. */
export function MilestoneDetail({
  vehicle,
  log,
  milestone,
}: LogProps & { milestone: Milestone }): ReactElement {
  const dynoChanges = useMemo(() => getChangesSincePreviousRun(log, milestone), [log, milestone]);
  const editButton = useIsOwner(vehicle) && (
    <IconButton
      icon="pencil"
      label="Edit milestone"
      onPress={() => router.navigate(`/vehicles/${vehicle.id}/milestones/${milestone.id}/edit`)}
    />
  );
  return (
    <BuildSnapshot
      vehicle={vehicle}
      log={log}
      day={milestone.happened_on}
      dynoChanges={dynoChanges}
      headerAction={editButton}
    >
      <PhotoMosaic urls={compact([milestone.photo_url])} caption={milestone.title} />
      <Card gap={10}>
        <MilestoneSummary vehicle={vehicle} log={log} milestone={milestone} />
        <DynoChart log={log} milestone={milestone} />
      </Card>
    </BuildSnapshot>
  );
}
