import { getHueTones } from "@constants/colors";
import { MILESTONE_STYLES, TIME_KIND_STYLES } from "@constants/milestones";
import { getPreviousRun } from "@domain/build-log/dyno";
import { formatDuration } from "@domain/build-log/measurements";
import type { Milestone } from "@domain/build-log/milestone";
import { formatDayInYear } from "@domain/values/days";
import { formatCount } from "@domain/values/numbers";
import type { ReactElement } from "react";
import { Column, Row } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import type { LogProps } from "../RouteEntry";
import { Odometer } from "./Odometer";

function Measurement({
  value,
  unit,
  isSecondary,
}: {
  value: string;
  unit: string;
  isSecondary?: boolean;
}): ReactElement {
  return (
    <Text variant={isSecondary ? "heading" : "title"}>
      {value}
      <Text variant="strong" tone="text2">{` ${unit}`}</Text>
    </Text>
  );
}

function PowerGainTag({ gainHp }: { gainHp: number }): ReactElement {
  if (gainHp === 0) return <Tag label="No change" />;
  const amount = `${formatCount(Math.abs(gainHp))} hp`;
  return gainHp > 0 ? (
    <Tag hue="violet" icon="trending-up" label={`+${amount}`} />
  ) : (
    <Tag icon="trending-down" label={`−${amount}`} />
  );
}

interface Props extends LogProps {
  milestone: Milestone;
  /** Truncates the note. */
  noteLines?: number;
}

/** The type, date, odometer, title, note and results of a milestone. */
export function MilestoneSummary({ vehicle, log, milestone, noteLines }: Props): ReactElement {
  const { label, hue } = MILESTONE_STYLES[milestone.type];
  const { odometer, note, power_hp, torque_lbft, time_kind, time_ms } = milestone;
  const previousRun = getPreviousRun(log.milestones, milestone);
  return (
    <Column gap={6}>
      <Row spread wrap gap={4}>
        <Row gap={6}>
          <Text variant="overline" tone={getHueTones(hue).foreground}>
            {label}
          </Text>
          <Text variant="detail" tone="text3">
            {formatDayInYear(milestone.happened_on)}
          </Text>
        </Row>
        {odometer !== null && <Odometer reading={odometer} unit={vehicle.odometer_unit} />}
      </Row>
      <Text variant="cardTitle">{milestone.title}</Text>
      {note !== null && (
        <Text tone="text2" numberOfLines={noteLines}>
          {note}
        </Text>
      )}
      {(power_hp !== null || torque_lbft !== null) && (
        <Row spread wrap>
          <Row gap={12} align="baseline">
            {power_hp !== null && <Measurement value={formatCount(power_hp)} unit="hp" />}
            {torque_lbft !== null && (
              <Measurement isSecondary value={formatCount(torque_lbft)} unit="lb-ft" />
            )}
          </Row>
          {power_hp !== null && previousRun && <PowerGainTag gainHp={power_hp - previousRun.power_hp} />}
        </Row>
      )}
      {time_ms !== null && time_kind !== null && (
        <Measurement value={formatDuration(time_ms)} unit={TIME_KIND_STYLES[time_kind].label.toLowerCase()} />
      )}
    </Column>
  );
}
