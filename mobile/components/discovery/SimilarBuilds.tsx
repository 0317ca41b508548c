import type { Vehicle } from "@domain/vehicles/vehicle";
import { useSimilarBuilds } from "@lib/discovery/builds";
import type { ReactElement } from "react";
import { Column } from "../ui/Layout";
import { SectionTitle } from "../ui/SectionTitle";
import { BuildCarousel } from "./BuildTile";

/** Other public builds of the vehicle's model. Renders nothing until there is one. */
export function SimilarBuilds({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const builds = useSimilarBuilds(vehicle);
  if (builds.length === 0) return null;
  return (
    <Column gap={10} style={{ paddingTop: 24 }}>
      <SectionTitle title={`Other ${vehicle.model} builds`} />
      <BuildCarousel builds={builds} />
    </Column>
  );
}
