import { CredentialSettings } from "@components/accounts/CredentialSettings";
import { ThemeSetting } from "@components/accounts/ThemeSetting";
import { Menu, MenuRow } from "@components/ui/MenuRow";
import { ScrollScreen } from "@components/ui/ScrollScreen";
import { SectionTitle } from "@components/ui/SectionTitle";
import { useMe } from "@context/session";
import { signOut } from "@lib/accounts/session";
import { useAction } from "@lib/data/useAction";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function SettingsRoute(): ReactElement {
  const leave = useAction(signOut);
  return (
    <ScrollScreen title="Settings" subtitle={`@${useMe().handle}`}>
      <SectionTitle minor title="Appearance" />
      <ThemeSetting />
      <SectionTitle minor title="Account" />
      <CredentialSettings />
      <Menu>
        <MenuRow
          icon="folder-zip-outline"
          label="Export your data"
          onPress={() => router.navigate("/settings/export")}
        />
        <MenuRow icon="logout" label="Sign out" disabled={leave.isPending} onPress={() => leave.mutate()} />
      </Menu>
    </ScrollScreen>
  );
}
