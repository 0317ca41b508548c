import { BlockList } from "@components/safety/BlockList";
import { PushedHeader, Screen } from "@components/ui/Screen";
import type { ReactElement } from "react";

export default function BlockedAccountsRoute(): ReactElement {
  return (
    <Screen>
      <PushedHeader title="Blocked accounts" />
      <BlockList />
    </Screen>
  );
}
