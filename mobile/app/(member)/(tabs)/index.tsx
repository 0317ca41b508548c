import { FeedList } from "@components/discovery/FeedList";
import { FeedTabs } from "@components/discovery/FeedTabs";
import { Screen } from "@components/ui/Screen";
import { QuickLogButton } from "@components/vehicles/QuickLogButton";
import type { FeedTab } from "@domain/discovery/feed";
import { useState, type ReactElement } from "react";

export default function FeedRoute(): ReactElement {
  const [tab, setTab] = useState<FeedTab>("discover");
  return (
    <Screen>
      <FeedTabs value={tab} onChange={setTab} />
      <FeedList key={tab} tab={tab} />
      <QuickLogButton />
    </Screen>
  );
}
