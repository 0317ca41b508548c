import { formatDollars } from "@domain/values/money";
import { formatCount, nounFor } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useBuildFigures } from "@lib/build-log/figures";
import { useIsOwner } from "@lib/build-log/log";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StatTiles, type Stat } from "../ui/StatTiles";

function createCountStat(count: number, noun: string): Stat {
  return { label: nounFor(count, noun), value: formatCount(count) };
}

export function BuildStats({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const isOwner = useIsOwner(vehicle);
  const { partCount, spentCents } = useBuildFigures(vehicle);
  const ownerStats = [
    createCountStat(vehicle.follower_count, "Follower"),
    { label: "Spent", value: spentCents === undefined ? "–" : formatDollars(spentCents), money: true },
  ];
  const visitorStats = compact([
    vehicle.power_hp !== null && { label: "Dyno hp", value: formatCount(vehicle.power_hp) },
    createCountStat(vehicle.comment_count, "Comment"),
  ]);
  return (
    <StatTiles
      stats={[
        createCountStat(partCount, "Part"),
        createCountStat(vehicle.milestone_count, "Milestone"),
        ...(isOwner ? ownerStats : visitorStats),
      ]}
    />
  );
}
