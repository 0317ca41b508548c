import { AccountExportScreen } from "@components/transfer/AccountExportScreen";
import type { ReactElement } from "react";

export default function SuspendedExportRoute(): ReactElement {
  return <AccountExportScreen />;
}
