import { GUTTER } from "@constants/layout";
import type { Brand } from "@domain/catalog/brand";
import { useBrands } from "@lib/catalog/brands";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { Divider } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { Icon } from "../../ui/Icon";
import { SearchBox } from "../../ui/InputBox";
import { Column, Row } from "../../ui/Layout";
import { List } from "../../ui/List";
import { Sheet } from "../../ui/Sheet";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";

function BrandRow({
  name,
  isSelected,
  onPress,
}: {
  name: string;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Tap role="radio" aria-label={name} aria-checked={isSelected} onPress={onPress}>
      <Row spread style={styles.row}>
        <Text variant="strong" tone={isSelected ? "blue" : "text"}>
          {name}
        </Text>
        {isSelected && <Icon name="check" tone="blue" />}
      </Row>
      <Divider />
    </Tap>
  );
}

interface Props {
  selected: Brand | null;
  onSelect(brand: Brand | null): void;
  onClose(): void;
}

export function BrandSheet({ selected, onSelect, onClose }: Props): ReactElement {
  const [text, setText] = useState("");
  const brands = useBrands(text);
  const allBrandsRow = <BrandRow name="All brands" isSelected={!selected} onPress={() => onSelect(null)} />;
  return (
    <Sheet tall title="Brand" onClose={onClose}>
      <Column style={styles.search}>
        <SearchBox placeholder="Search brands" value={text} onChangeText={setText} />
      </Column>
      <List
        source={brands}
        header={text === "" ? allBrandsRow : undefined}
        renderItem={(brand) => (
          <BrandRow
            name={brand.name}
            isSelected={brand.id === selected?.id}
            onPress={() => onSelect(brand)}
          />
        )}
        empty={
          <EmptyState
            art="tag-search-outline"
            title="No such brand yet"
            message="Check the spelling, or add your part as a custom part with its brand."
          >
            <Button kind="secondary" size="small" label="Show all brands" onPress={() => setText("")} />
          </EmptyState>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  row: { minHeight: 48, paddingHorizontal: 4, paddingVertical: 8 },
});
