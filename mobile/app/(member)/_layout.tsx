import { LogSync } from "@components/build-log/LogSync";
import { HiddenAuthorsProvider } from "@components/safety/HiddenAuthorsProvider";
import { MeContext } from "@context/session";
import { useOwnProfile } from "@lib/accounts/ownProfile";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

export const unstable_settings = { anchor: "(tabs)" };

export default function MemberLayout(): ReactElement | null {
  const me = useOwnProfile().data;
  if (!me) return null;
  return (
    <MeContext value={me}>
      <LogSync />
      <HiddenAuthorsProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </HiddenAuthorsProvider>
    </MeContext>
  );
}
