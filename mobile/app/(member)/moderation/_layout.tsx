import { MissingScreen } from "@components/ui/LoadedScreen";
import { useMe } from "@context/session";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

export default function ModerationLayout(): ReactElement {
  if (!useMe().is_moderator) {
    return <MissingScreen title="Moderators only" message="Your account doesn't have the moderator role." />;
  }
  return <Stack screenOptions={{ headerShown: false }} />;
}
