import { RouteRecord } from "@components/build-log/RouteEntry";
import { RecordForm } from "@components/build-log/record/RecordForm";
import type { ReactElement } from "react";

export default function EditRecordRoute(): ReactElement {
  return (
    <RouteRecord ownerOnly>{(record, logProps) => <RecordForm {...logProps} record={record} />}</RouteRecord>
  );
}
