import { RouteEntry } from "@components/build-log/RouteEntry";
import { CustomPartScreen } from "@components/catalog/custom/CustomPartScreen";
import { RouteVehicle } from "@components/vehicles/RouteVehicle";
import type { Category } from "@domain/catalog/categories";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

type Params = { record?: string; text?: string; brand?: string; category?: Category };

export default function CustomPartRoute(): ReactElement {
  const { record: recordId, text = "", brand, category } = useLocalSearchParams<Params>();
  const search = { text, brand, category };
  if (!recordId) {
    return (
      <RouteVehicle ownerOnly>
        {(vehicle) => <CustomPartScreen vehicle={vehicle} search={search} />}
      </RouteVehicle>
    );
  }
  return (
    <RouteEntry ownerOnly findEntry={({ records }) => records.find(({ id }) => id === recordId)}>
      {(record, { vehicle }) => <CustomPartScreen vehicle={vehicle} search={search} record={record} />}
    </RouteEntry>
  );
}
