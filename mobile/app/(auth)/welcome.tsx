import { PolicyLinks } from "@components/about/PolicyLinks";
import { WelcomePitch } from "@components/accounts/WelcomePitch";
import { Button } from "@components/ui/Button";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function WelcomeRoute(): ReactElement {
  return (
    <WelcomePitch>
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
