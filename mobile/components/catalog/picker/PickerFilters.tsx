import { CATEGORY_STYLES } from "@constants/categories";
import type { Category } from "@domain/catalog/categories";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { Chip, ChipChoice } from "../../ui/Chip";
import { Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { optionsOf, type Option } from "../../ui/options";
import { BrandSheet } from "./BrandSheet";
import type { PickerState } from "./usePickerState";

const CATEGORY_OPTIONS: Option<Category | null>[] = [
  { value: null, label: "All categories" },
  ...optionsOf(CATEGORY_STYLES),
];

interface Props {
  state: PickerState;
  vehicleModel: string;
  statusText: string;
}

export function PickerFilters({ state, vehicleModel, statusText }: Props): ReactElement {
  const { category, brand, model, update } = state;
  const [isBrandSheetOpen, setBrandSheetOpen] = useState(false);
  const openBrandSheet = (): void => {
    Keyboard.dismiss();
    setBrandSheetOpen(true);
  };
  return (
    <>
      <ChipChoice
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={(value) => update({ category: value })}
      />
      <Row>
        <Row grow>
          <Chip
            opens
            label={brand ? `Brand: ${brand.name}` : "Brand"}
            selected={brand !== null}
            onPress={openBrandSheet}
          />
          <Chip
            icon="car-side"
            label={`For ${vehicleModel}`}
            selected={model !== null}
            onPress={() => update({ model: model ? null : vehicleModel })}
          />
        </Row>
        <Text role="status" aria-live="polite" variant="detail" tone="text3" numberOfLines={1}>
          {statusText}
        </Text>
      </Row>
      {isBrandSheetOpen && (
        <BrandSheet
          selected={brand}
          onSelect={(selected) => {
            update({ brand: selected });
            setBrandSheetOpen(false);
          }}
          onClose={() => setBrandSheetOpen(false)}
        />
      )}
    </>
  );
}
