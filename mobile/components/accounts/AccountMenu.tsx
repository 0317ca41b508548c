import { signOut } from "@lib/accounts/session";
import { useAction } from "@lib/data/useAction";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Menu, MenuRow } from "../ui/MenuRow";
import { ExportMenuRow } from "./ExportMenuRow";

/** The actions that every account with a profile has, even while suspended. */
export function AccountMenu(): ReactElement {
  const signOutAction = useAction(signOut);
  return (
    <Menu>
      <ExportMenuRow />
      <MenuRow
        icon="logout"
        label="Sign out"
        disabled={signOutAction.isPending}
        onPress={() => signOutAction.mutate()}
      />
      <MenuRow
        danger
        icon="delete-outline"
        label="Delete account"
        onPress={() => router.navigate("/delete-account")}
      />
    </Menu>
  );
}
