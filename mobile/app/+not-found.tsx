import { MissingScreen } from "@components/ui/LoadedScreen";
import type { ReactElement } from "react";

export default function NotFoundRoute(): ReactElement {
  return <MissingScreen title="Wrong turn" message="That link doesn't lead anywhere in Wrenchfolio." />;
}
