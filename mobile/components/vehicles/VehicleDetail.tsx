import type { Vehicle } from "@domain/vehicles/vehicle";
import type { ReactElement } from "react";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { VehiclePage } from "./VehiclePage";

/** Brings together what each subject shows of a vehicle. */
export function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return (
    <VehiclePage vehicle={vehicle} sections={[]}>
      {vehicle.previously_owned && (
        <Row>
          <Tag icon="history" label="Previously owned" />
        </Row>
      )}
      {vehicle.description !== null && <Text tone="text2">{vehicle.description}</Text>}
    </VehiclePage>
  );
}
