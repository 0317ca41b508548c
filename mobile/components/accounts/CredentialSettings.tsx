import { useAccountState } from "@context/account";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Menu, MenuRow } from "../ui/MenuRow";

export function CredentialSettings(): ReactElement {
  const account = useAccountState((state) => state.account);
  return (
    <Menu>
      {account?.isEmailVerified === false && (
        <MenuRow
          icon="email-alert-outline"
          iconTone="amber"
          label="Verify email"
          detail="Until you do, signing in with a code removes your password"
          onPress={() => router.navigate("/settings/verify-email")}
        />
      )}
      <MenuRow
        icon="email-outline"
        label="Change email"
        detail={account?.email}
        onPress={() => router.navigate("/settings/email")}
      />
      <MenuRow
        icon="lock-outline"
        label={account?.hasPassword === false ? "Add a password" : "Change password"}
        onPress={() => router.navigate("/settings/password")}
      />
    </Menu>
  );
}
