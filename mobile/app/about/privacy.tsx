import { PrivacyScreen } from "@components/about/PrivacyScreen";
import type { ReactElement } from "react";

export default function PrivacyRoute(): ReactElement {
  return <PrivacyScreen />;
}
