import { CreditsScreen } from "@components/about/CreditsScreen";
import type { ReactElement } from "react";

export default function CreditsRoute(): ReactElement {
  return <CreditsScreen />;
}
