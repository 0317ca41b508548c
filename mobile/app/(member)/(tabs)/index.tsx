import { FeedList } from "@components/discovery/FeedList";
import { FeedTabs } from "@components/discovery/FeedTabs";
import { Screen } from "@components/ui/Screen";
import { QuickLogButton } from "@components/vehicles/QuickLogButton";
import type { FeedTab } from "@domain/discovery/feed";
import { useHasBeenFocused } from "@utils/useHasBeenFocused";
import { useState, type ReactElement } from "react";

export default function FeedRoute(): ReactElement {
  const [tab, setTab] = useState<FeedTab>("discover");
  // A link to another screen mounts this one beneath it.
  const hasBeenFocused = useHasBeenFocused();
  return (
    <Screen>
      <FeedTabs value={tab} onChange={setTab} />
      {hasBeenFocused && <FeedList key={tab} tab={tab} />}
      <QuickLogButton />
    </Screen>
  );
}
