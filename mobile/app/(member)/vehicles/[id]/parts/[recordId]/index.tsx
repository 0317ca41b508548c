import { RouteRecord } from "@components/build-log/RouteEntry";
import { RecordDetail } from "@components/build-log/record/RecordDetail";
import type { ReactElement } from "react";

export default function RecordRoute(): ReactElement {
  return <RouteRecord>{(record, logProps) => <RecordDetail {...logProps} record={record} />}</RouteRecord>;
}
