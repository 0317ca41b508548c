import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Tap } from "../Tap";
import { Text } from "../Text";
import type { Option } from "../options";
import { Field, type Bound, type FieldLook } from "./Field";

interface Props<Typed extends FieldValues, Value> extends Bound<Typed, Value>, FieldLook {
  options: readonly (Required<Option<unknown>> & { detail: string })[];
}

/** A choice between two things that each need a sentence. */
export function TilesField<Typed extends FieldValues, Value>({
  control,
  name,
  options,
  ...look
}: Props<Typed, Value>): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={look.label} gap={10} align="stretch">
        {options.map(({ value, icon, label, detail }) => {
          const checked = value === field.value;
          return (
            <Tap
              key={label}
              role="radio"
              aria-label={label}
              accessibilityHint={detail}
              aria-checked={checked}
              onPress={() => field.onChange(value)}
              style={[styles.tile, checked && styles.checked]}
            >
              <Row spread>
                <Icon name={icon} size={26} tone={checked ? "blue" : "text2"} />
                <Icon name={checked ? "check-circle" : "circle-outline"} tone={checked ? "blue" : "edge"} />
              </Row>
              <Text variant="cardTitle">{label}</Text>
              <Text variant="detail" tone="text2">
                {detail}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    gap: 4,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  checked: { padding: 13, borderWidth: 2, borderColor: colors.blue, backgroundColor: colors.blueTint },
}));
