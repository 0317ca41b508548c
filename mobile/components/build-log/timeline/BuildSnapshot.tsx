import type { BuildLog } from "@domain/build-log/log";
import { sortRecords } from "@domain/build-log/partList";
import type { PartRecord } from "@domain/build-log/record";
import { filterByFitStatus, type PartChanges } from "@domain/build-log/snapshot";
import { groupChangesByDay } from "@domain/build-log/timeline";
import { formatDay, type Day } from "@domain/values/days";
import { countOf } from "@domain/values/numbers";
import { vehicleName } from "@domain/vehicles/vehicle";
import { useBuildLog } from "@lib/build-log/log";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { ConnectionBanner } from "../../ui/Notice";
import { PushedHeader, Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import type { SectionRow } from "../../vehicles/section";
import type { LogProps } from "../RouteEntry";
import { createCategoryRows, createRecordRows, createTitleRow } from "../parts/recordRows";

function createGroupRows(log: BuildLog, title: string, records: PartRecord[] = []): SectionRow[] {
  if (records.length === 0) return [];
  return [
    createTitleRow(title, { minor: true, title, note: countOf(records.length, "part") }),
    ...createRecordRows(title, log, records),
  ];
}

function createRows(log: BuildLog, day: Day, dynoChanges: PartChanges | undefined): SectionRow[] {
  const changes = dynoChanges ?? groupChangesByDay(log.records).get(day);
  const period = dynoChanges ? "since the last dyno" : "this day";
  const fitted = filterByFitStatus(log.records, day, "fitted");
  const heading = (
    <Column gap={2} style={{ paddingTop: 24 }}>
      <Text role="heading" variant="heading">
        The build on this day
      </Text>
      <Text tone="text2">
        {fitted.length > 0
          ? `${countOf(fitted.length, "part")} fitted by the end of the day`
          : "No logged part is known to be fitted yet"}
      </Text>
    </Column>
  );
  return [
    ...createGroupRows(log, `Installed ${period}`, changes?.installed),
    ...createGroupRows(log, `Removed ${period}`, changes?.removed),
    { id: "heading", type: "heading", element: heading },
    ...createCategoryRows(log, fitted),
    ...createGroupRows(
      log,
      "Maybe fitted: date unknown",
      sortRecords(filterByFitStatus(log.records, day, "unknown")),
    ),
  ];
}

interface Props extends LogProps {
  day: Day;
  /** Listed instead of the changes made on `day`. */
  dynoChanges?: PartChanges;
  headerAction?: ReactNode;
  /** Rendered above the lists. */
  children?: ReactNode;
}

/** A screen that lists the parts that changed on `day` and every part fitted at its end. */
export function BuildSnapshot({
  vehicle,
  log,
  day,
  dynoChanges,
  headerAction,
  children,
}: Props): ReactElement {
  const source = useBuildLog(vehicle);
  const rows = useMemo(() => createRows(log, day, dynoChanges), [log, day, dynoChanges]);
  const header = (
    <Column gap={12}>
      <ConnectionBanner source={source} />
      {children}
    </Column>
  );
  return (
    <Screen>
      <PushedHeader title={formatDay(day)} subtitle={vehicleName(vehicle)} action={headerAction} />
      <List
        source={{ ...source, data: rows }}
        header={header}
        getItemType={(row) => row.type}
        renderItem={(row) => row.element}
        empty={<></>}
      />
    </Screen>
  );
}
