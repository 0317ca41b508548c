import { formatCount } from "@domain/values/numbers";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Chip, ChipRow } from "../Chip";
import { InputBox, type InputBoxProps } from "../InputBox";
import { Field, type Bound, type FieldLook } from "./Field";

const MAX_SUGGESTIONS = 12;

export interface TextFieldProps<Typed extends FieldValues, Value>
  extends Bound<Typed, Value>, FieldLook, InputBoxProps {
  /** Shows a counter. Longer text is refused by the schema, never cut off. */
  countTo?: number;
  /** Offered as chips below the field, until one of them is what it holds. */
  suggestions?: string[];
}

export function TextField<Typed extends FieldValues, Value>({
  control,
  name,
  label,
  optional,
  note,
  hint,
  hintIcon,
  grow,
  countTo,
  suggestions = [],
  ...input
}: TextFieldProps<Typed, Value>): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? "";
  const counter = countTo && text ? `${formatCount(text.length)} / ${formatCount(countTo)}` : note;
  return (
    <Field {...{ label, optional, hint, hintIcon, grow }} note={counter} error={error?.message}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        invalid={Boolean(error)}
        {...input}
      />
      {suggestions.length > 0 && !suggestions.includes(text) && (
        <ChipRow>
          {suggestions.slice(0, MAX_SUGGESTIONS).map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
