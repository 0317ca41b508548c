import { useSession } from "@context/session";
import { useOwnProfile } from "@lib/accounts/ownProfile";
import { useLinkAfterSignIn } from "@lib/accounts/useLinkAfterSignIn";
import { Stack } from "expo-router";
import { hide } from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";

const PUSHED_SCREEN_OPTIONS = { animation: "default" } as const;

type Stage = "signedOut" | "firstRun" | "member" | "suspended";

/** Undefined while it is not known yet. */
function useStage(): Stage | undefined {
  const uid = useSession((session) => session.uid);
  const profile = useOwnProfile();
  if (uid === null) return "signedOut";
  if (profile.data) return profile.data.suspended ? "suspended" : "member";
  return profile.data === null || profile.error ? "firstRun" : undefined;
}

/** The one guard: only the routes of the current stage exist. */
export function SessionStack(): ReactElement | null {
  // Between two stages the earlier screen stays, and at launch that is the splash.
  const currentStage = useStage();
  const [stage, setStage] = useState(currentStage);
  if (currentStage && currentStage !== stage) setStage(currentStage);
  useLinkAfterSignIn(stage && stage === "member");

  useEffect(() => {
    if (stage) hide();
  }, [stage]);

  if (!stage) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={stage === "member"}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "firstRun"}>
        <Stack.Screen name="first-run" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "suspended"}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      {/* A redirect goes to the first available screen, so those that several stages share come last. */}
      <Stack.Protected guard={stage !== "signedOut"}>
        <Stack.Screen name="delete-account" options={PUSHED_SCREEN_OPTIONS} />
      </Stack.Protected>
      <Stack.Screen name="about/guidelines" options={PUSHED_SCREEN_OPTIONS} />
      <Stack.Screen name="about/privacy" options={PUSHED_SCREEN_OPTIONS} />
      <Stack.Screen name="about/credits" options={PUSHED_SCREEN_OPTIONS} />
    </Stack>
  );
}
