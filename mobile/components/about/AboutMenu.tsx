import { router } from "expo-router";
import type { ReactElement } from "react";
import { Menu, MenuRow } from "../ui/MenuRow";
import { ContactMenuRow } from "./ContactMenuRow";

export function AboutMenu(): ReactElement {
  return (
    <Menu>
      <ContactMenuRow />
      <MenuRow
        icon="handshake-outline"
        label="Community guidelines"
        onPress={() => router.navigate("/about/guidelines")}
      />
      <MenuRow icon="shield-lock-outline" label="Privacy" onPress={() => router.navigate("/about/privacy")} />
      <MenuRow icon="heart-outline" label="Credits" onPress={() => router.navigate("/about/credits")} />
    </Menu>
  );
}
