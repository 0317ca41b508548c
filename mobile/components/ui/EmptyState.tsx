import type { IconName } from "@constants/icons";
import { describeProblem } from "@lib/data/problems";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

interface Props {
  /** An icon's name or a drawing. */
  art: IconName | ReactElement;
  title: string;
  message: string;
  /** The way on. */
  children?: ReactNode;
}

export function EmptyState({ art, title, message, children }: Props): ReactElement {
  return (
    <Column gap={20} align="center" style={styles.state}>
      {typeof art === "string" ? <IconTile name={art} size={64} round /> : art}
      <Column gap={8} style={styles.words}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text tone="text2" centered>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap={6} align="center">
          {children}
        </Column>
      )}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactElement {
  return (
    <EmptyState art="car-brake-alert" title="That didn't load" message={describeProblem(error)}>
      <Button kind="secondary" size="small" icon="refresh" label="Retry" onPress={() => void onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 32, paddingHorizontal: 12 },
  words: { maxWidth: 310 },
});
