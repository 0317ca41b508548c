import type { Part } from "@domain/catalog/part";
import { countOf } from "@domain/values/numbers";
import { useBuildsByPart } from "@lib/discovery/builds";
import type { ReactElement } from "react";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { ConnectionBanner, Notice } from "../ui/Notice";
import { PushedHeader, Screen } from "../ui/Screen";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionTitle } from "../ui/SectionTitle";
import { ShareButton } from "../ui/ShareButton";
import { Text } from "../ui/Text";
import { AddPartBar } from "./AddPartBar";
import { BuildGrid } from "./BuildGrid";
import { PartFacts } from "./PartFacts";

interface Props {
  part: Part;
}

function VerifiedPartPage({ part }: Props): ReactElement {
  const builds = useBuildsByPart(part.id);
  const header = (
    <Column gap={20} style={{ paddingBottom: 10 }}>
      <ConnectionBanner source={builds} />
      <PartFacts part={part} />
      <SectionTitle
        title="Builds running this part"
        note={builds.totalCount ? countOf(builds.totalCount, "build") : undefined}
      />
    </Column>
  );
  const empty = (
    <EmptyState
      art="car-wrench"
      title="No public build runs it yet"
      message="Have it on yours? Add it, and be the first one here."
    />
  );
  return (
    <Screen>
      <PushedHeader
        action={<ShareButton title={`${part.brand} ${part.name}`} route={`/parts/${part.id}`} />}
      />
      <BuildGrid source={builds} header={header} empty={empty} />
      <AddPartBar part={part} />
    </Screen>
  );
}

/** Only the submitter and moderators can read a pending or rejected part. */
function UnverifiedPartPage({ part }: Props): ReactElement {
  return (
    <ScrollScreen>
      <PartFacts part={part} />
      {part.reject_reason === null ? (
        <Notice
          hue="amber"
          icon="clock-outline"
          message="A moderator will check this part. Until then, nobody else can see it."
        />
      ) : (
        <>
          <Notice hue="red" icon="alert-circle-outline" message={part.reject_reason} />
          <Text tone="text2">It stays in your log, where only you can see it.</Text>
        </>
      )}
    </ScrollScreen>
  );
}

export function PartPage({ part }: Props): ReactElement {
  return part.status === "verified" ? <VerifiedPartPage part={part} /> : <UnverifiedPartPage part={part} />;
}
