import { themedStyles } from "@context/theme";
import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { useController, useWatch, type FieldValues } from "react-hook-form";
import { Platform, View } from "react-native";
import { Button } from "../Button";
import { Sheet } from "../Sheet";
import { Tap } from "../Tap";
import type { Option } from "../options";
import { Field, type Bound, type FieldLook } from "./Field";
import { PickedValue } from "./PickedValue";

const PROMPT = "Choose";

/** The picker is a wheel on iOS, which needs a sheet. Elsewhere it opens its own menu, and lies unseen over our field. */
const IS_WHEEL = Platform.OS === "ios";

interface Props<Typed extends FieldValues, Value> extends Bound<Typed, Value>, FieldLook {
  options: readonly Option<string>[];
}

/** Watches the value itself: the iOS wheel spins back if `selectedValue` arrives a render late. */
function OptionPicker<Typed extends FieldValues, Value>({
  control,
  name,
  options,
  label,
  onChange,
}: Props<Typed, Value> & { onChange(value: string): void }): ReactElement {
  const styles = useStyles();
  const fieldValue = useWatch({ control, name });
  const selectedOption = options.find(({ value }) => value === fieldValue);
  return (
    <Picker
      // The native pickers ignore `aria-label`.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedOption?.value ?? ""}
      onValueChange={(value) => onChange(value)}
      style={!IS_WHEEL && styles.unseen}
      itemStyle={styles.item}
    >
      {(selectedOption ? options : [{ value: "", label: PROMPT }, ...options]).map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

export function SelectField<Typed extends FieldValues, Value>({
  control,
  name,
  options,
  ...look
}: Props<Typed, Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const chosen = options.find((option) => option.value === field.value);
  const close = (): void => setOpen(false);

  const face = (
    <PickedValue
      icon={chosen?.icon}
      text={chosen?.label}
      placeholder={PROMPT}
      invalid={fieldState.invalid}
      chevron
    />
  );
  const picker = (
    <OptionPicker {...{ control, name, options }} label={look.label} onChange={field.onChange} />
  );

  return (
    <Field {...look} error={fieldState.error?.message}>
      {IS_WHEEL ? (
        <Tap aria-label={look.label} aria-valuetext={chosen?.label} onPress={() => setOpen(true)}>
          {face}
        </Tap>
      ) : (
        <View>
          {face}
          {picker}
        </View>
      )}
      {open && (
        <Sheet title={look.label} footer={<Button label="Done" onPress={close} />} onClose={close}>
          {picker}
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  // Not quite zero, which would hide it from TalkBack too.
  unseen: { position: "absolute", width: "100%", height: "100%", opacity: 0.001 },
  item: { color: colors.text },
}));
