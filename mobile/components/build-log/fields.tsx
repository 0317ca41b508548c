import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Column } from "../ui/Layout";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { DateField } from "../ui/form/DateField";
import type { Bound } from "../ui/form/Field";
import { TextField } from "../ui/form/TextField";

export const PRIVATE_HINT = { hint: "Only you see this", hintIcon: "lock" } as const;

type LabelledField<Values extends FieldValues, Result> = Bound<Values, Result> & { label: string };

/** A date field that can be cleared to "unknown". Its parent must be a `Row`. */
export function OptionalDayField<Values extends FieldValues, Result>({
  label,
  ...binding
}: LabelledField<Values, Result>): ReactElement {
  const { field } = useController(binding);
  return (
    <Column grow gap={6}>
      <DateField {...binding} label={label} placeholder="Unknown" />
      {field.value !== "" && (
        <Tap
          drawnSize={18}
          accessibilityHint={`Clears the ${label.toLowerCase()}`}
          onPress={() => field.onChange("")}
        >
          <Text variant="detailStrong" tone="blue">
            {"I don't know when"}
          </Text>
        </Tap>
      )}
    </Column>
  );
}

/** Its parent must be a `Row`. */
export function CostField<Values extends FieldValues, Result>(
  props: LabelledField<Values, Result>,
): ReactElement {
  return (
    <TextField
      {...props}
      {...PRIVATE_HINT}
      optional
      grow
      prefix="$"
      tone="green"
      placeholder="0.00"
      inputMode="decimal"
    />
  );
}

export function NotesField<Values extends FieldValues, Result>(binding: Bound<Values, Result>): ReactElement {
  return (
    <TextField
      {...binding}
      label="Notes"
      optional
      multiline
      placeholder="Fitment, settings, what you'd do differently"
      hint="Anyone who can see this part can read these"
      hintIcon="eye-outline"
    />
  );
}
