import { GUTTER } from "@constants/layout";
import { PLATE_REGION_NAMES, PLATE_REGIONS, type PlateRegion } from "@domain/events/plate";
import { squash } from "@domain/values/text";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SearchBox } from "../../ui/InputBox";
import { Column } from "../../ui/Layout";
import { Menu, MenuRow } from "../../ui/MenuRow";
import { Sheet } from "../../ui/Sheet";

/** "Other" always matches, so the list is never empty. */
function searchRegions(text: string): PlateRegion[] {
  const key = squash(text);
  return PLATE_REGIONS.filter(
    (region) =>
      region === "OTHER" || squash(region) === key || squash(PLATE_REGION_NAMES[region]).includes(key),
  );
}

interface Props {
  onSelect(region: PlateRegion): void;
  onClose(): void;
}

function RegionSearch({ onSelect }: Pick<Props, "onSelect">): ReactElement {
  const [text, setText] = useState("");
  return (
    <>
      <Column style={styles.section}>
        <SearchBox placeholder="State" value={text} onChangeText={setText} />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
        <Menu>
          {searchRegions(text).map((region) => (
            <MenuRow key={region} label={PLATE_REGION_NAMES[region]} onPress={() => onSelect(region)} />
          ))}
        </Menu>
      </ScrollView>
    </>
  );
}

export function PlateRegionSheet({ onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet tall title="Where is the plate from?" onClose={onClose}>
      <RegionSearch onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
