import { PolicyLinks } from "@components/about/PolicyLinks";
import { WelcomePitch } from "@components/accounts/WelcomePitch";
import { Button } from "@components/ui/Button";
import { Problem } from "@components/ui/Notice";
import { useAccountState } from "@context/account";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function WelcomeRoute(): ReactElement {
  const endedSinceLastRun = useAccountState((state) => state.endedSinceLastRun);
  return (
    <WelcomePitch>
      {endedSinceLastRun && <Problem message="Your session has ended. Sign in again." />}
      <Button label="Start your garage" onPress={() => router.navigate("/sign-up")} />
      <Button kind="secondary" label="Sign in" onPress={() => router.navigate("/sign-in")} />
      <Button
        kind="link"
        size="small"
        label="Email me a sign-in code"
        onPress={() => router.navigate("/email-code")}
      />
      <PolicyLinks />
    </WelcomePitch>
  );
}
