import { RouteMilestone } from "@components/build-log/RouteEntry";
import { MilestoneForm } from "@components/build-log/milestone/MilestoneForm";
import type { ReactElement } from "react";

export default function EditMilestoneRoute(): ReactElement {
  return (
    <RouteMilestone ownerOnly>
      {(milestone, { vehicle }) => <MilestoneForm vehicle={vehicle} milestone={milestone} />}
    </RouteMilestone>
  );
}
