import { SuspendedScreen } from "@components/safety/SuspendedScreen";
import type { ReactElement } from "react";

export default function SuspendedRoute(): ReactElement {
  return <SuspendedScreen />;
}
