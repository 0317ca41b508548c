import { CARD_PADDING } from "@constants/layout";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../ui/Layout";
import { Avatar } from "../ui/Photo";
import { Text } from "../ui/Text";

interface Props {
  handle: string;
  avatarUrl?: string | null;
  detail?: string;
  /** The row's action. */
  children: ReactNode;
}

/** A user in a list that manages users. Goes inside a `CardSlice`. */
export function PersonRow({ handle, avatarUrl = null, detail, children }: Props): ReactElement {
  return (
    <Row gap={12} style={styles.row}>
      <Avatar handle={handle} url={avatarUrl} />
      <Column grow>
        <Text variant="strong" numberOfLines={1}>{`@${handle}`}</Text>
        {detail !== undefined && (
          <Text variant="detail" tone="text2">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 } });
