import { CARD_GAP, GUTTER } from "@constants/layout";
import { usePendingPartCount } from "@lib/moderation/partQueue";
import { useOpenReportCount } from "@lib/moderation/reportQueue";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column } from "../ui/Layout";
import { Segmented } from "../ui/Segmented";
import type { Option } from "../ui/options";
import { PartQueue } from "./parts/PartQueue";
import { ReportQueue } from "./reports/ReportQueue";
import { SuspensionList } from "./reports/SuspensionList";

/** A longer count would not fit three segments in 320 points. */
const MAX_SHOWN_COUNT = 99;

type Segment = "parts" | "reports" | "suspensions";

function formatLabel(name: string, count: number | undefined): string {
  if (!count) return name;
  return `${name} ${count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}`;
}

export function ModerationSegments(): ReactElement {
  const [segment, setSegment] = useState<Segment>("parts");
  const options: Option<Segment>[] = [
    { value: "parts", label: formatLabel("Parts", usePendingPartCount()) },
    { value: "reports", label: formatLabel("Reports", useOpenReportCount()) },
    { value: "suspensions", label: "Suspended" },
  ];
  return (
    <>
      <Column style={styles.segments}>
        <Segmented label="Queues" options={options} value={segment} onChange={setSegment} />
      </Column>
      {segment === "parts" && <PartQueue />}
      {segment === "reports" && <ReportQueue />}
      {segment === "suspensions" && <SuspensionList />}
    </>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP } });
