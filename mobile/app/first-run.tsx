import { NewProfileForm } from "@components/accounts/NewProfileForm";
import { Button } from "@components/ui/Button";
import { ErrorState } from "@components/ui/EmptyState";
import { Screen } from "@components/ui/Screen";
import { useOwnProfile } from "@lib/accounts/ownProfile";
import { signOut } from "@lib/accounts/session";
import type { ReactElement } from "react";

/** For an account whose profile is not made yet, or could not be read. */
export default function FirstRunRoute(): ReactElement {
  const profile = useOwnProfile();
  if (profile.data !== undefined) return <NewProfileForm />;
  return (
    <Screen>
      <ErrorState error={profile.error} onRetry={() => profile.refetch()} />
      <Button kind="link" size="small" label="Sign out" onPress={() => void signOut()} />
    </Screen>
  );
}
