import { CARD_GAP } from "@constants/layout";
import { selectOwnBlocks, useBlocks } from "@lib/safety/blocks";
import { goBack } from "@utils/navigation";
import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PersonRow } from "../accounts/PersonRow";
import { Button } from "../ui/Button";
import { CardSlice } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { ConnectionBanner } from "../ui/Notice";
import { Text } from "../ui/Text";
import { UnblockButton } from "./UnblockButton";

/** Lists the users whom the signed-in user has blocked. */
export function BlockList(): ReactElement {
  const { data, error, refetch } = useBlocks({ enabled: true });
  const ownBlocks = data && sortBy(selectOwnBlocks(data), [({ handle }) => handle.toLowerCase()]);
  const source = { data: ownBlocks, error, refetch };
  return (
    <List
      source={source}
      header={
        <Column gap={CARD_GAP} style={styles.header}>
          <ConnectionBanner source={source} />
          {Boolean(ownBlocks?.length) && (
            <Text tone="text2">
              {"Unblocking doesn't bring back follows, erased comments or spots at events."}
            </Text>
          )}
        </Column>
      }
      renderItem={(block, position) => (
        <CardSlice {...position}>
          <PersonRow handle={block.handle}>
            {/* The key stops a recycled row from inheriting another row's pending state. */}
            <UnblockButton key={block.id} block={block} size="pill" />
          </PersonRow>
        </CardSlice>
      )}
      empty={
        <EmptyState
          art="account-check-outline"
          title="Nobody is blocked"
          message="To block someone, open the menu on their profile, build, comment or event."
        >
          <Button kind="secondary" size="small" label="Go back" onPress={goBack} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: CARD_GAP } });
