import type { CostSummary } from "@domain/build-log/costs";
import {
  dayOf,
  formatDay,
  formatDayInYear,
  monthOf,
  noonOn,
  today,
  yearOf,
  type Day,
} from "@domain/values/days";
import { DAY_MS } from "@domain/values/durations";
import { formatDollars, formatMoney } from "@domain/values/money";
import { countOf } from "@domain/values/numbers";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { Card, Divider } from "../../ui/Card";
import { Column } from "../../ui/Layout";
import { SectionTitle } from "../../ui/SectionTitle";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { LineChart } from "../LineChart";

/** The chart starts this long before the first purchase, so that its first step is visible. */
const LEAD_IN_MS = 21 * DAY_MS;
/** Shorter ranges are labelled by day, and longer ones by month. */
const SHORT_RANGE_MS = 120 * DAY_MS;
const LABEL_FRACTIONS = [0, 1 / 3, 2 / 3];

/** Formats as "$500", "$2.5k" or "$1M". Hermes on iOS lacks the compact notation of `Intl.NumberFormat`. */
function formatAxisCents(cents: number): string {
  const dollars = cents / 100;
  if (dollars >= 1_000_000) return `$${dollars / 1_000_000}M`;
  return dollars >= 1000 ? `$${dollars / 1000}k` : `$${dollars}`;
}

function SpendingChart({ summary, firstDay }: { summary: CostSummary; firstDay: Day }): ReactElement {
  const steps = summary.cumulative.map(({ key, cents }) => ({ x: noonOn(key).getTime(), y: cents }));
  const start = noonOn(firstDay).getTime() - LEAD_IN_MS;
  const end = Math.max(noonOn(today()).getTime(), ...steps.map(({ x }) => x));
  const xLabels = LABEL_FRACTIONS.map((fraction) => {
    const x = start + (end - start) * fraction;
    const day = dayOf(new Date(x));
    return {
      x,
      text: end - start < SHORT_RANGE_MS ? formatDayInYear(day) : `${monthOf(day)} ${yearOf(day)}`,
    };
  });
  return (
    <LineChart
      variant="total"
      tone="green"
      description={`Spending over time: from ${formatDay(firstDay)} to ${formatMoney(summary.spentCents)} now`}
      points={[{ x: start, y: summary.undatedCents }, ...steps, { x: end, y: summary.spentCents }]}
      xLabels={[...xLabels, { x: end, text: "Now" }]}
      formatValue={formatAxisCents}
    />
  );
}

export function SpendingCard({
  summary,
  partCount,
}: {
  summary: CostSummary;
  partCount: number;
}): ReactElement {
  const { spentCents, plannedCents, undatedCents, unpricedCount, cumulative } = summary;
  const firstDay = cumulative[0]?.key;
  const details = compact([
    `${countOf(partCount, "part")} installed`,
    plannedCents > 0 && `${formatDollars(plannedCents)} more planned`,
    unpricedCount > 0 && `${unpricedCount} without a cost`,
  ]);
  return (
    <Card gap={12}>
      <Column gap={4}>
        <SectionTitle minor title="Total spent">
          <Tag icon="lock" label="Only you see this" />
        </SectionTitle>
        <Text variant="display" tone="green" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(spentCents)}
        </Text>
        <Text variant="detail" tone="text2">
          {details.join(" · ")}
        </Text>
      </Column>
      {firstDay !== undefined && (
        <>
          <Divider />
          <Column>
            <Text role="heading" variant="cardTitle">
              Spend over time
            </Text>
            <SpendingChart summary={summary} firstDay={firstDay} />
          </Column>
          {undatedCents > 0 && (
            <Text variant="detail" tone="text3">
              Starts at {formatMoney(undatedCents)}, spent on parts with no install date.
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
