import { IconButton } from "@components/ui/Button";
import { Screen, TabHeader } from "@components/ui/Screen";
import { useMe } from "@context/session";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function ProfileRoute(): ReactElement {
  return (
    <Screen>
      <TabHeader
        title={`@${useMe().handle}`}
        action={
          <IconButton icon="cog-outline" label="Settings" onPress={() => router.navigate("/settings")} />
        }
      />
    </Screen>
  );
}
