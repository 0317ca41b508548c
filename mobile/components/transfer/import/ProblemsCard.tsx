import { getHueTones } from "@constants/colors";
import { CARD_PADDING } from "@constants/layout";
import { useColors } from "@context/theme";
import type { ReadProblem } from "@domain/transfer/reader/source";
import { formatCount } from "@domain/values/numbers";
import { compact } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { ListSheet } from "./ListSheet";

const MAX_INLINE_PROBLEMS = 3;

function ProblemRow({ problem: { row, column, reason } }: { problem: ReadProblem }): ReactElement {
  const location = compact([row && `Row ${row}`, column]).join(", ");
  return (
    <Column accessible>
      {location !== "" && <Text variant="strong">{location}</Text>}
      <Text variant="detail" tone="text2">
        {reason}
      </Text>
    </Column>
  );
}

interface Props {
  hue: "red" | "amber";
  title: string;
  advice?: string;
  problems: ReadProblem[];
}

export function ProblemsCard({ hue, title, advice, problems }: Props): ReactElement | null {
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (problems.length === 0) return null;
  const { foreground, background } = getHueTones(hue);
  return (
    <Card flush role="group" aria-label={title}>
      <Row gap={10} style={[styles.title, { backgroundColor: colors[background] }]}>
        <Icon name="alert-circle-outline" tone={foreground} />
        <Text role="heading" variant="strong" tone={foreground}>
          {title}
        </Text>
      </Row>
      <Column gap={10} align="flex-start" style={styles.body}>
        {problems.slice(0, MAX_INLINE_PROBLEMS).map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
        {problems.length > MAX_INLINE_PROBLEMS && (
          <Button
            kind="link"
            size="inline"
            label={`Show all ${formatCount(problems.length)}`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {advice !== undefined && (
          <Text variant="detail" tone="text3">
            {advice}
          </Text>
        )}
      </Column>
      {isSheetOpen && (
        <ListSheet
          title={title}
          items={problems}
          renderItem={(problem) => <ProblemRow problem={problem} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  body: { padding: CARD_PADDING },
});
