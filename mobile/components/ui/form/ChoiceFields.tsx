import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { SwitchRow, type SwitchRowProps } from "../MenuRow";
import { Segmented } from "../Segmented";
import type { Option } from "../options";
import { Field, type Bound, type FieldLook } from "./Field";

export function SegmentedField<Typed extends FieldValues, Value>({
  control,
  name,
  options,
  ...look
}: Bound<Typed, Value> & FieldLook & { options: readonly Option<unknown>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <Segmented label={look.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Goes inside a `Menu`. */
export function SwitchField<Typed extends FieldValues, Value>({
  control,
  name,
  ...row
}: Bound<Typed, Value> & Omit<SwitchRowProps, "value" | "onChange">): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}
