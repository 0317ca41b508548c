import { GuidelinesScreen } from "@components/about/GuidelinesScreen";
import type { ReactElement } from "react";

export default function GuidelinesRoute(): ReactElement {
  return <GuidelinesScreen />;
}
