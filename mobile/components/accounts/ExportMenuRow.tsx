import { useOwnProfile } from "@lib/accounts/ownProfile";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { MenuRow } from "../ui/MenuRow";

/** Goes inside a `Menu`. A suspended account has its own route, because it cannot open the (member) routes. */
export function ExportMenuRow(): ReactElement {
  const route = useOwnProfile().data?.suspended ? "/suspended/export" : "/settings/export";
  return <MenuRow icon="folder-zip-outline" label="Export your data" onPress={() => router.push(route)} />;
}
