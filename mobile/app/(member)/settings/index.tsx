import { AboutMenu } from "@components/about/AboutMenu";
import { AccountMenu } from "@components/accounts/AccountMenu";
import { CredentialSettings } from "@components/accounts/CredentialSettings";
import { ThemeSetting } from "@components/accounts/ThemeSetting";
import { Menu, MenuRow } from "@components/ui/MenuRow";
import { ScrollScreen } from "@components/ui/ScrollScreen";
import { SectionTitle } from "@components/ui/SectionTitle";
import { useMe } from "@context/session";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function SettingsRoute(): ReactElement {
  return (
    <ScrollScreen title="Settings" subtitle={`@${useMe().handle}`}>
      <SectionTitle minor title="Appearance" />
      <ThemeSetting />
      <SectionTitle minor title="Account" />
      <CredentialSettings />
      <AccountMenu />
      <SectionTitle minor title="Safety and support" />
      <Menu>
        <MenuRow
          icon="cancel"
          label="Blocked accounts"
          onPress={() => router.navigate("/settings/blocked")}
        />
      </Menu>
      <AboutMenu />
    </ScrollScreen>
  );
}
