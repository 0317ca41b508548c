import type { Vehicle } from "@domain/vehicles/vehicle";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { BuildStats } from "../build-log/BuildStats";
import { useCostsSection } from "../build-log/costs/useCostsSection";
import { usePartsSection } from "../build-log/parts/usePartsSection";
import { useTimelineSection } from "../build-log/timeline/useTimelineSection";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { VehiclePage } from "./VehiclePage";

/** Composes the sections and summaries that each subject contributes to a vehicle's page. */
export function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const partsSection = usePartsSection(vehicle);
  const otherSections = compact([useTimelineSection(vehicle), useCostsSection(vehicle)]);
  return (
    <VehiclePage vehicle={vehicle} sections={[partsSection, ...otherSections]}>
      {vehicle.previously_owned && (
        <Row>
          <Tag icon="history" label="Previously owned" />
        </Row>
      )}
      {vehicle.description !== null && <Text tone="text2">{vehicle.description}</Text>}
      <BuildStats vehicle={vehicle} />
    </VehiclePage>
  );
}
