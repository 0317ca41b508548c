import { RADIUS } from "@constants/layout";
import { FONTS } from "@constants/typography";
import { themedStyles, useColors, useScheme } from "@context/theme";
import {
  PLATE_CHARACTER,
  PLATE_LENGTH,
  PLATE_REGION_NAMES,
  PLATE_RETENTION_DAYS,
  type Plate,
} from "@domain/events/plate";
import { sumBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import MaskInput from "react-native-mask-input";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";
import { getSelectionColors } from "../../ui/getSelectionColors";
import { PlateRegionSheet } from "./PlateRegionSheet";

const PLATE_MASK = Array<RegExp>(PLATE_LENGTH.max).fill(PLATE_CHARACTER);
const PLACEHOLDER = "ABC 123";
const PLATE_WIDTH = 184;
const TEXT_WIDTH = 160;
const MAX_FONT_SIZE = 40;
/** The width of a character as a fraction of the font size. "M" and "W" are wider than the rest. */
const CHARACTER_WIDTH = { normal: 0.64, wide: 0.95 };

function getFontSize(text: string): number {
  const widthPerPoint = sumBy(
    [...text],
    (character) => CHARACTER_WIDTH[/[MW]/.test(character) ? "wide" : "normal"],
  );
  return Math.min(MAX_FONT_SIZE, Math.floor(TEXT_WIDTH / widthPerPoint));
}

interface Props {
  control: Control<Plate, unknown, Plate>;
}

function RegionButton({ control }: Props): ReactElement {
  const { field } = useController({ control, name: "plate_region" });
  const [isOpen, setIsOpen] = useState(false);
  const name = PLATE_REGION_NAMES[field.value ?? "OTHER"];
  return (
    <>
      <Tap
        aria-label={`Plate region: ${name}`}
        drawnSize={28}
        style={useStyles().region}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="overline" tone="plateRegion" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
        <Icon name="menu-down" size={18} tone="plateRegion" />
      </Tap>
      {isOpen && (
        <PlateRegionSheet
          onSelect={(region) => {
            field.onChange(region);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A license plate whose characters and region are editable, with its label and error beside it. */
export function PlateField({ control }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "plate" });
  return (
    <Row gap={12}>
      <View style={[styles.plate, error && styles.invalid]}>
        <View style={styles.rim}>
          <RegionButton control={control} />
          <MaskInput
            ref={ref}
            aria-label="License plate"
            mask={PLATE_MASK}
            value={value}
            onChangeText={(masked) => onChange(masked.toUpperCase())}
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.platePlaceholder}
            {...getSelectionColors(colors.accent)}
            keyboardAppearance={useScheme()}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            allowFontScaling={false}
            style={[styles.input, { fontSize: getFontSize(value || PLACEHOLDER) }]}
          />
          <Row spread style={styles.boltHoles}>
            <View style={styles.boltHole} />
            <View style={styles.boltHole} />
          </Row>
        </View>
      </View>
      <Column grow gap={4}>
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          Your plate
        </Text>
        {error ? (
          <Text role="alert" aria-live="polite" variant="detailStrong" tone="red" maxFontSizeMultiplier={1.3}>
            {error.message}
          </Text>
        ) : (
          <Text variant="detail" tone="text2" maxFontSizeMultiplier={1.3}>
            Only you and the host see it. Erased {PLATE_RETENTION_DAYS} days after the event.
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    width: PLATE_WIDTH,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.plateFace,
    borderRadius: RADIUS.field,
    backgroundColor: colors.plateFace,
  },
  invalid: { borderColor: colors.badge },
  rim: { borderWidth: 2, borderColor: colors.plateText, borderRadius: RADIUS.tag },
  region: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    height: 28,
    paddingLeft: 8,
  },
  input: {
    height: 46,
    padding: 0,
    textAlign: "center",
    fontFamily: FONTS.heavy,
    letterSpacing: 1,
    color: colors.plateText,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  boltHoles: { paddingHorizontal: 16, paddingBottom: 6 },
  boltHole: { width: 14, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.platePlaceholder },
}));
