import { MeContext } from "@context/session";
import { useOwnProfile } from "@lib/accounts/ownProfile";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

export const unstable_settings = { anchor: "index" };

export default function SuspendedLayout(): ReactElement | null {
  const me = useOwnProfile().data;
  if (!me) return null;
  return (
    <MeContext value={me}>
      <Stack screenOptions={{ headerShown: false }} />
    </MeContext>
  );
}
