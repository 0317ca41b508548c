import { OwnProfile } from "@components/accounts/OwnProfile";
import { ModerationMenuRow } from "@components/moderation/ModerationMenuRow";
import { Menu, MenuRow } from "@components/ui/MenuRow";
import { useMe } from "@context/session";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function ProfileRoute(): ReactElement {
  const { is_moderator } = useMe();
  const menu = (
    <Menu>
      {is_moderator && <ModerationMenuRow />}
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
