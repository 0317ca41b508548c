import { CARD_PADDING } from "@constants/layout";
import { getChangesSincePreviousRun, getDynoRuns } from "@domain/build-log/dyno";
import type { Milestone } from "@domain/build-log/milestone";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { Card, Divider } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Photo } from "../../ui/Photo";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";
import type { LogProps } from "../RouteEntry";
import { DynoChart } from "../milestone/DynoChart";
import { MilestoneSummary } from "../milestone/MilestoneSummary";
import { PartChangeList } from "./PartChangeList";

/** A milestone on the timeline. It opens the milestone's page. */
export const MilestoneCard = memo(function MilestoneCard({
  vehicle,
  log,
  milestone,
}: LogProps & { milestone: Milestone }): ReactElement {
  const changes = getChangesSincePreviousRun(log, milestone);
  const isLatestRun = changes !== undefined && getDynoRuns(log.milestones).at(-1) === milestone;
  return (
    <Tap role="link" onPress={() => router.navigate(`/vehicles/${vehicle.id}/milestones/${milestone.id}`)}>
      <Card flush>
        <Column gap={10} style={{ padding: CARD_PADDING }}>
          <MilestoneSummary vehicle={vehicle} log={log} milestone={milestone} noteLines={4} />
          {isLatestRun && <DynoChart log={log} milestone={milestone} />}
          {changes && changes.installed.length + changes.removed.length > 0 && (
            <>
              <Divider />
              <Text variant="overline" tone="text2">
                Since the last dyno
              </Text>
              <PartChangeList changes={changes} />
              <Divider />
            </>
          )}
          <Row gap={0}>
            <Text variant="detailStrong" tone="blue">
              The build on this day
            </Text>
            <Icon name="chevron-right" size={16} tone="blue" />
          </Row>
        </Column>
        {milestone.photo_url !== null && <Photo url={milestone.photo_url} style={{ aspectRatio: 16 / 9 }} />}
      </Card>
    </Tap>
  );
});
