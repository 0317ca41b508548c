import { RouteMilestone } from "@components/build-log/RouteEntry";
import { MilestoneDetail } from "@components/build-log/milestone/MilestoneDetail";
import type { ReactElement } from "react";

export default function MilestoneRoute(): ReactElement {
  return (
    <RouteMilestone>
      {(milestone, logProps) => <MilestoneDetail {...logProps} milestone={milestone} />}
    </RouteMilestone>
  );
}
