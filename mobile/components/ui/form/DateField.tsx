import { getServices } from "@context/services";
import { formatClock, formatDay } from "@domain/values/days";
import { useIsNarrow } from "@utils/useIsNarrow";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Field, type Bound, type FieldLook } from "./Field";
import { PickedValue } from "./PickedValue";

const MODES = {
  date: { icon: "calendar-blank-outline", format: formatDay, prompt: "Choose a date" },
  time: { icon: "clock-outline", format: formatClock, prompt: "Choose a time" },
} as const;

interface Props<Typed extends FieldValues, Value> extends Bound<Typed, Value>, FieldLook {
  mode?: keyof typeof MODES;
  placeholder?: string;
  /** Called with the picked value while the form still holds the previous one. */
  onBeforeChange?(value: string): void;
}

/** Holds a day as YYYY-MM-DD, or a time as HH:mm. */
export function DateField<Typed extends FieldValues, Value>({
  control,
  name,
  mode = "date",
  placeholder,
  onBeforeChange,
  ...look
}: Props<Typed, Value>): ReactElement {
  const { DatePicker } = getServices();
  const { field, fieldState } = useController({ control, name });
  const { icon, format, prompt } = MODES[mode];
  // On a narrow screen, a half-width field cannot fit both the icon and a date.
  const hasIcon = !useIsNarrow();
  const value: string | null = field.value || null;
  const changeValue = (pickedValue: string): void => {
    onBeforeChange?.(pickedValue);
    field.onChange(pickedValue);
  };
  return (
    <Field {...look} error={fieldState.error?.message}>
      <DatePicker label={look.label} mode={mode} value={value} onChange={changeValue}>
        <PickedValue
          icon={hasIcon ? icon : undefined}
          text={value && format(value)}
          placeholder={placeholder ?? prompt}
          invalid={fieldState.invalid}
        />
      </DatePicker>
    </Field>
  );
}
