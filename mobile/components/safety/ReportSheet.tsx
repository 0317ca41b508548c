import { REPORT_TARGET_STYLES } from "@constants/reports";
import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportFormSchema,
  type ReportTarget,
} from "@domain/safety/report";
import { submitReport } from "@lib/safety/reports";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { FormSheet } from "../ui/form/FormSheet";
import { RadioListField } from "../ui/form/RadioListField";
import { TextField } from "../ui/form/TextField";
import { useForm } from "../ui/form/useForm";

const REASON_OPTIONS = REPORT_REASONS.map((value) => ({ value, label: REPORT_REASON_LABELS[value] }));

interface Props {
  target: ReportTarget;
  onSent(): void;
  onClose(): void;
}

export function ReportSheet({ target, onSent, onClose }: Props): ReactElement {
  const form = useForm(reportFormSchema, { note: "" });
  const sendReport = form.submit(async (fields) => {
    await submitReport({ ...fields, target });
    onClose();
    onSent();
  });
  return (
    <FormSheet
      title={`Report this ${REPORT_TARGET_STYLES[target.type].noun}`}
      form={{ ...form, changed: Boolean(form.formState.dirtyFields.note) }}
      footer={<Button label="Send report" busy={form.saving} onPress={sendReport} />}
      onClose={onClose}
    >
      <RadioListField control={form.control} name="reason" label="What's wrong?" options={REASON_OPTIONS} />
      <TextField
        control={form.control}
        name="note"
        label="Details"
        multiline
        countTo={MAX_REPORT_NOTE_LENGTH}
        placeholder="Anything that helps us understand"
        hint="Only moderators can read your report"
        hintIcon="lock"
      />
    </FormSheet>
  );
}
