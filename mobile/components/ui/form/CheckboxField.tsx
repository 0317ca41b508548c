import { TAP_SIZE } from "@constants/layout";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Checkbox, CheckboxIcon } from "../Checkbox";
import { Column } from "../Layout";
import { Text } from "../Text";
import type { Bound } from "./Field";

export function CheckboxField<Typed extends FieldValues, Value>({
  control,
  name,
  label,
}: Bound<Typed, Value> & { label: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <Column>
      <Checkbox label={label} isChecked={isChecked} onChange={field.onChange} style={styles.row}>
        <CheckboxIcon isChecked={isChecked} />
        <Text variant="strong">{label}</Text>
      </Checkbox>
      {fieldState.error && (
        <Text role="alert" aria-live="polite" variant="detailStrong" tone="red">
          {fieldState.error.message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, minHeight: TAP_SIZE },
});
