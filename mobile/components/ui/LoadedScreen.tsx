import { GUTTER } from "@constants/layout";
import { shownData, type Loadable } from "@lib/data/loadable";
import { goBack } from "@utils/navigation";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState, ErrorState } from "./EmptyState";
import { Column } from "./Layout";
import { PushedHeader, Screen } from "./Screen";
import { RowsSkeleton } from "./Skeleton";

interface Missing {
  title: string;
  message: string;
}

export function MissingScreen(missing: Missing): ReactElement {
  return (
    <Screen>
      <PushedHeader />
      <EmptyState art="map-marker-question-outline" {...missing}>
        <Button kind="secondary" size="small" label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

interface Props<Data> {
  source: Loadable<Data | null>;
  skeleton?: ReactElement;
  /** What to say when the answer is null. */
  missing: Missing;
  children(data: Data): ReactElement;
}

/** Stands in for a pushed screen until the one thing that it is about has loaded. */
export function LoadedScreen<Data>({
  source,
  skeleton = <RowsSkeleton />,
  missing,
  children,
}: Props<Data>): ReactElement {
  const data = shownData(source);
  if (data === null) return <MissingScreen {...missing} />;
  if (data !== undefined) return children(data);
  return (
    <Screen>
      <PushedHeader />
      <Column style={{ paddingHorizontal: GUTTER }}>
        {source.error ? <ErrorState error={source.error} onRetry={() => source.refetch()} /> : skeleton}
      </Column>
    </Screen>
  );
}
