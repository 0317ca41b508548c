import { CARD_PADDING, TAP_SIZE } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Tap } from "../Tap";
import { Text } from "../Text";
import type { Option } from "../options";
import { useWellColor } from "../surface";
import { Field, type Bound, type FieldLook } from "./Field";

interface Props<Typed extends FieldValues, Value> extends Bound<Typed, Value>, FieldLook {
  options: readonly Option<string>[];
}

/** A choice whose options are all visible, one per row. */
export function RadioListField<Typed extends FieldValues, Value>({
  control,
  name,
  options,
  ...look
}: Props<Typed, Value>): ReactElement {
  const styles = useStyles();
  const backgroundColor = useWellColor();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <Card flush role="radiogroup" aria-label={look.label} style={{ backgroundColor }}>
        {options.map(({ value, label }, index) => {
          const isChecked = value === field.value;
          return (
            <Tap
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => field.onChange(value)}
              style={[styles.row, index > 0 && styles.divided, isChecked && styles.checked]}
            >
              <Text variant="strong">{label}</Text>
              <Icon name={isChecked ? "check-circle" : "circle-outline"} tone={isChecked ? "blue" : "edge"} />
            </Tap>
          );
        })}
      </Card>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    minHeight: TAP_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  checked: { backgroundColor: colors.blueTint },
}));
