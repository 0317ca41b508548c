import { FIELD_LABELS, FIELDS } from "@domain/transfer/fields";
import { columnsFormSchema, IGNORED_COLUMN } from "@domain/transfer/import/forms";
import type { SourceColumn } from "@domain/transfer/reader/columns";
import type { ColumnFields } from "@domain/transfer/reader/source";
import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { FormSheet } from "../../ui/form/FormSheet";
import { SelectField } from "../../ui/form/SelectField";
import { useForm } from "../../ui/form/useForm";

const OPTIONS = [
  { value: IGNORED_COLUMN, label: "Leave out" },
  ...FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] })),
];
const MAX_SAMPLE_LENGTH = 44;

function formatSamples(samples: string[]): string {
  const characters = [...uniq(samples).slice(0, 3).join(" · ").replaceAll("\n", " ")];
  return characters.slice(0, MAX_SAMPLE_LENGTH).join("") + (characters.length > MAX_SAMPLE_LENGTH ? "…" : "");
}

interface Props {
  columns: SourceColumn[];
  fields: ColumnFields;
  onChange(fields: ColumnFields): void;
  onClose(): void;
}

export function ColumnsSheet({ columns, fields, onChange, onClose }: Props): ReactElement {
  const form = useForm(columnsFormSchema, { fields: fields.map((field) => field ?? IGNORED_COLUMN) });
  const applyFields = form.submit((values) => {
    onChange(values.fields);
    onClose();
  });
  return (
    <FormSheet
      title="Columns"
      form={form}
      footer={<Button label="Apply" onPress={applyFields} />}
      onClose={onClose}
    >
      <Text tone="text2">
        Choose what each column holds. To keep one that fits nowhere, add it to Private notes.
      </Text>
      {columns.map(({ index, header, samples }) => (
        <SelectField
          key={index}
          control={form.control}
          name={`fields.${index}`}
          label={header}
          hint={formatSamples(samples)}
          options={OPTIONS}
        />
      ))}
    </FormSheet>
  );
}
