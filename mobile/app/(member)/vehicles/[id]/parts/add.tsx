import { RouteEntry } from "@components/build-log/RouteEntry";
import { AddPartScreen } from "@components/catalog/picker/AddPartScreen";
import { MatchRecordScreen } from "@components/catalog/picker/MatchRecordScreen";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function PartPickerRoute(): ReactElement {
  const { match: recordId } = useLocalSearchParams<{ match?: string }>();
  if (!recordId)
    return <RouteVehicle ownerOnly>{(vehicle) => <AddPartScreen vehicle={vehicle} />}</RouteVehicle>;
  return (
    <RouteEntry ownerOnly findEntry={({ records }) => records.find(({ id }) => id === recordId)}>
      {(record, { vehicle }) => <MatchRecordScreen vehicle={vehicle} record={record} />}
    </RouteEntry>
  );
}
