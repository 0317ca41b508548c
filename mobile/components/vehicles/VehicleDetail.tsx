import type { Vehicle } from "@domain/vehicles/vehicle";
import { useIsOwner } from "@lib/build-log/log";
import { useLiveVehicle } from "@lib/vehicles/liveVehicle";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { BuildStats } from "../build-log/BuildStats";
import { useCostsSection } from "../build-log/costs/useCostsSection";
import { usePartsSection } from "../build-log/parts/usePartsSection";
import { useTimelineSection } from "../build-log/timeline/useTimelineSection";
import { useCommentsSection } from "../comments/useCommentsSection";
import { OwnerRow } from "../discovery/OwnerRow";
import { SimilarBuilds } from "../discovery/SimilarBuilds";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { VehiclePage } from "./VehiclePage";
import { useSectionName } from "./section";

/** Composes the sections and summaries that each subject contributes to a vehicle's page. */
export function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactElement {
  useLiveVehicle(vehicle);
  const isOwner = useIsOwner(vehicle);
  const partsSection = usePartsSection(vehicle);
  const otherSections = compact([
    useTimelineSection(vehicle),
    useCostsSection(vehicle),
    useCommentsSection(vehicle, useSectionName() === "comments"),
  ]);
  return (
    <VehiclePage
      vehicle={vehicle}
      sections={[partsSection, ...otherSections]}
      footer={<SimilarBuilds vehicle={vehicle} />}
    >
      {!isOwner && <OwnerRow vehicle={vehicle} />}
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
