import { RECORD_STATE_STYLES } from "@constants/recordStates";
import type { ImportEntry } from "@domain/transfer/import/entry";
import { formatMoney } from "@domain/values/money";
import { countOf } from "@domain/values/numbers";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { optionsOf } from "../../ui/options";

export function ImportSummary({ entries }: { entries: ImportEntry[] }): ReactElement {
  const groups = optionsOf(RECORD_STATE_STYLES)
    .map(({ value: state }) => {
      const stateEntries = entries.filter((entry) => entry.state === state);
      return {
        ...RECORD_STATE_STYLES[state],
        count: stateEntries.length,
        cents: sumBy(stateEntries, (entry) => entry.cost_cents ?? 0),
      };
    })
    .filter(({ count }) => count > 0);
  const oneOffCount = entries.filter((entry) => entry.part_id === null).length;
  return (
    <>
      <Card gap={16}>
        {groups.map(({ label, icon, hue, count, cents }) => (
          <Row key={label} accessible gap={12}>
            <IconTile name={icon} hue={hue} />
            <Column grow>
              <Text variant="strong">{label}</Text>
              <Text variant="detail" tone="text2">
                {countOf(count, "part")}
              </Text>
            </Column>
            {cents > 0 && (
              <Text variant="strong" tone="green">
                {formatMoney(cents)}
              </Text>
            )}
          </Row>
        ))}
      </Card>
      {oneOffCount > 0 && (
        <Notice
          hue="teal"
          icon="hammer-wrench"
          title={countOf(oneOffCount, "one-off")}
          message="Kept in your own words. Open one any time to match it to the catalog."
        />
      )}
    </>
  );
}
