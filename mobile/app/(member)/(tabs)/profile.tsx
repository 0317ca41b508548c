import { OwnProfile } from "@components/accounts/OwnProfile";
import { Menu, MenuRow } from "@components/ui/MenuRow";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function ProfileRoute(): ReactElement {
  const menu = (
    <Menu>
      <MenuRow
        icon="format-list-checks"
        label="Builds you follow"
        onPress={() => router.navigate("/following")}
      />
      <MenuRow icon="cog-outline" label="Settings" onPress={() => router.navigate("/settings")} />
    </Menu>
  );
  return <OwnProfile menu={menu} />;
}
