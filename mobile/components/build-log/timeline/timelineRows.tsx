import { MILESTONE_STYLES } from "@constants/milestones";
import { groupByYear, type TimelineEntry } from "@domain/build-log/timeline";
import { countOf } from "@domain/values/numbers";
import { compact, sumBy } from "es-toolkit";
import { SectionTitle } from "../../ui/SectionTitle";
import type { SectionRow } from "../../vehicles/section";
import type { LogProps } from "../RouteEntry";
import { MilestoneCard } from "./MilestoneCard";
import { PartChangesCard } from "./PartChangesCard";
import { TimelineRail } from "./TimelineRail";

export const TIMELINE_TYPE_STYLES = {
  ...MILESTONE_STYLES,
  parts: { label: "Parts", icon: "nut", hue: "neutral" },
} as const;

function formatYearSummary(entries: TimelineEntry[]): string {
  const milestoneCount = entries.filter(({ type }) => type !== "parts").length;
  const partCount = sumBy(entries, (entry) => (entry.type === "parts" ? entry.changes.installed.length : 0));
  return compact([
    milestoneCount > 0 && countOf(milestoneCount, "milestone"),
    partCount > 0 && `${countOf(partCount, "part")} on`,
  ]).join(" · ");
}

function createEntryRow({ vehicle, log }: LogProps, entry: TimelineEntry, isLast: boolean): SectionRow {
  const element = (
    <TimelineRail marker={TIMELINE_TYPE_STYLES[entry.type]} isLast={isLast}>
      {entry.type === "parts" ? (
        <PartChangesCard vehicleId={vehicle.id} day={entry.day} changes={entry.changes} />
      ) : (
        <MilestoneCard vehicle={vehicle} log={log} milestone={entry.milestone} />
      )}
    </TimelineRail>
  );
  return { id: `timeline/${entry.id}`, type: entry.type === "parts" ? "part-changes" : "milestone", element };
}

/** Returns a heading row for each year, followed by that year's entries. */
export function createTimelineRows(logProps: LogProps, entries: TimelineEntry[]): SectionRow[] {
  return groupByYear(entries).flatMap((group, groupIndex) => {
    const heading = (
      <TimelineRail isFirst={groupIndex === 0}>
        <SectionTitle title={group.year ?? "Date unknown"} note={formatYearSummary(group.entries)} />
      </TimelineRail>
    );
    return [
      { id: `year/${group.year}`, type: "year", element: heading },
      ...group.entries.map((entry) => createEntryRow(logProps, entry, entry === entries.at(-1))),
    ];
  });
}
