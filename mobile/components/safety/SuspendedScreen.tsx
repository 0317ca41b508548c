import { GUIDELINES } from "@constants/guidelines";
import { useMe } from "@context/session";
import { useOwnSuspension } from "@lib/safety/ownSuspension";
import type { ReactElement } from "react";
import { AboutMenu } from "../about/AboutMenu";
import { AccountMenu } from "../accounts/AccountMenu";
import { ErrorState } from "../ui/EmptyState";
import { IconTile } from "../ui/Icon";
import { IconList } from "../ui/IconList";
import { Column } from "../ui/Layout";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionTitle } from "../ui/SectionTitle";
import { RowsSkeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";

function BrokenGuideline(): ReactElement | null {
  const { data, error, refetch } = useOwnSuspension();
  if (data !== undefined) return data && <IconList hue="red" items={[GUIDELINES[data.violation]]} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton count={1} />;
}

/** Replaces the app for a suspended account. */
export function SuspendedScreen(): ReactElement {
  const { handle } = useMe();
  return (
    <ScrollScreen header={<Column style={{ height: 24 }} />}>
      <IconTile name="account-lock-outline" hue="red" size={48} />
      <Text role="heading" variant="title">
        Your account is suspended
      </Text>
      <Text variant="lead" tone="text2">{`A moderator found that @${handle} broke this guideline.`}</Text>
      <BrokenGuideline />
      <Text tone="text2">
        Your profile, builds and comments are hidden, and come back if the suspension is lifted. If you think
        we got it wrong, contact us.
      </Text>
      <AboutMenu />
      <SectionTitle minor title="Account" />
      <AccountMenu />
    </ScrollScreen>
  );
}
