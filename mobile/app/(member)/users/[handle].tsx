import { PublicProfile } from "@components/accounts/PublicProfile";
import { BlockGate } from "@components/safety/BlockGate";
import { LoadedScreen } from "@components/ui/LoadedScreen";
import { PhotoCardsSkeleton } from "@components/ui/Skeleton";
import { useMe } from "@context/session";
import { useProfileByHandle } from "@lib/accounts/profiles";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

const MISSING = {
  title: "This profile isn't available",
  message: "Check the handle. The account may be gone.",
};

export default function UserRoute(): ReactElement {
  const me = useMe();
  const source = useProfileByHandle(useLocalSearchParams<{ handle: string }>().handle);
  return (
    <LoadedScreen source={source} skeleton={<PhotoCardsSkeleton />} missing={MISSING}>
      {(profile) => (
        <BlockGate ownerId={profile.id}>
          <PublicProfile profile={profile.id === me.id ? me : profile} />
        </BlockGate>
      )}
    </LoadedScreen>
  );
}
