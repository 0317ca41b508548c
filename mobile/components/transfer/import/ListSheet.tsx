import { asyncNoop } from "es-toolkit";
import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { List } from "../../ui/List";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";

/** A longer list is virtualized, which needs a sheet of fixed height. */
const MAX_STATIC_ITEMS = 12;

interface Props<Item> {
  title: string;
  description?: string;
  items: Item[];
  renderItem(item: Item): ReactElement;
  onClose(): void;
}

/** A sheet that lists in-memory items of any number. */
export function ListSheet<Item>({
  title,
  description,
  items,
  renderItem,
  onClose,
}: Props<Item>): ReactElement {
  const isLong = items.length > MAX_STATIC_ITEMS;
  const rows = items.map((item, index) => ({ id: String(index), item }));
  const header = description ? (
    <Text tone="text2" style={isLong && styles.listHeader}>
      {description}
    </Text>
  ) : undefined;
  return (
    <Sheet title={title} tall={isLong} footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      {isLong ? (
        <List
          source={{ data: rows, error: null, refetch: asyncNoop }}
          header={header}
          renderItem={({ item }) => renderItem(item)}
          empty={<></>}
          gap={16}
        />
      ) : (
        <>
          {header}
          {rows.map(({ id, item }) => (
            <Fragment key={id}>{renderItem(item)}</Fragment>
          ))}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: 16 } });
