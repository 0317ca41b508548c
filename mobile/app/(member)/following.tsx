import { FollowedBuildsScreen } from "@components/discovery/FollowedBuildsScreen";
import type { ReactElement } from "react";

export default function FollowingRoute(): ReactElement {
  return <FollowedBuildsScreen />;
}
