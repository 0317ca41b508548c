import { ModerationSegments } from "@components/moderation/ModerationSegments";
import { IconButton } from "@components/ui/Button";
import { PushedHeader, Screen } from "@components/ui/Screen";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function ModerationRoute(): ReactElement {
  const moderatorsButton = (
    <IconButton
      icon="shield-account-outline"
      label="Moderators"
      onPress={() => router.navigate("/moderation/moderators")}
    />
  );
  return (
    <Screen>
      <PushedHeader title="Moderation queue" action={moderatorsButton} />
      <ModerationSegments />
    </Screen>
  );
}
