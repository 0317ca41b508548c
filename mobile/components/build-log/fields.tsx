import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Column } from "../ui/Layout";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { DateField } from "../ui/form/DateField";
import type { Bound } from "../ui/form/Field";
import { TextField } from "../ui/form/TextField";

export const PRIVATE_HINT = { hint: "Only you see this", hintIcon: "lock" } as const;

type Labelled<Typed extends FieldValues, Value> = Bound<Typed, Value> & { label: string };

/** A day that the owner may not know. It shares a row. */
export function KnownDayField<Typed extends FieldValues, Value>({
  label,
  ...bound
}: Labelled<Typed, Value>): ReactElement {
  const { field } = useController(bound);
  return (
    <Column grow gap={6}>
      <DateField {...bound} label={label} placeholder="Unknown" />
      {field.value !== "" && (
        <Tap drawnSize={18} onPress={() => field.onChange("")}>
          <Text variant="detailStrong" tone="blue">
            {"I don't know when"}
          </Text>
        </Tap>
      )}
    </Column>
  );
}

/** It shares a row. */
export function CostField<Typed extends FieldValues, Value>({
  estimate,
  ...bound
}: Bound<Typed, Value> & { estimate?: boolean }): ReactElement {
  return (
    <TextField
      {...bound}
      {...PRIVATE_HINT}
      label={estimate ? "Estimated cost" : "Cost"}
      optional
      grow
      prefix="$"
      tone="green"
      placeholder="0.00"
      inputMode="decimal"
    />
  );
}

export function NotesField<Typed extends FieldValues, Value>(bound: Bound<Typed, Value>): ReactElement {
  return (
    <TextField
      {...bound}
      label="Notes"
      optional
      multiline
      placeholder="Fitment, settings, what you'd do differently"
      hint="Anyone who can see this part can read these"
      hintIcon="eye-outline"
    />
  );
}
