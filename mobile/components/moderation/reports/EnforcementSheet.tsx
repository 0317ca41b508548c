import { REPORT_TARGET_STYLES } from "@constants/reports";
import { enforcementSchema } from "@domain/safety/calls";
import type { Report } from "@domain/safety/report";
import { VIOLATION_LABELS, VIOLATIONS } from "@domain/safety/violations";
import { upholdReport } from "@lib/moderation/reportQueue";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Menu } from "../../ui/MenuRow";
import { Text } from "../../ui/Text";
import { SwitchField } from "../../ui/form/ChoiceFields";
import { FormSheet } from "../../ui/form/FormSheet";
import { RadioListField } from "../../ui/form/RadioListField";
import { useForm } from "../../ui/form/useForm";

const VIOLATION_OPTIONS = VIOLATIONS.map((value) => ({ value, label: VIOLATION_LABELS[value] }));

export type EnforcementAction = "remove" | "suspend";

interface Props {
  action: EnforcementAction;
  report: Report;
  onClose(): void;
}

export function EnforcementSheet({ action, report, onClose }: Props): ReactElement {
  const { removal } = REPORT_TARGET_STYLES[report.target.type];
  const { title, message, confirmLabel } = {
    remove: {
      title: `Remove this ${removal.object}?`,
      message: `${removal.effect} This can't be undone.`,
      confirmLabel: `Remove ${removal.object}`,
    },
    suspend: {
      title: `Suspend @${report.owner_handle}?`,
      message:
        "They're locked out, and their profile, builds and comments are hidden, until a moderator lifts it. Their upcoming events are cancelled for good.",
      confirmLabel: "Suspend account",
    },
  }[action];

  const form = useForm(enforcementSchema, {
    report_id: report.id,
    violation: report.reason === "other" ? undefined : report.reason,
    // A suspension already hides a vehicle, and deleting its log cannot be reversed on appeal.
    remove_content: action === "remove" || report.target.type !== "vehicle",
    suspend_owner: action === "suspend",
  });
  const applyEnforcement = form.submit(async (enforcement) => {
    await upholdReport(report, enforcement);
    onClose();
  });

  return (
    <FormSheet
      title={title}
      form={{ ...form, changed: false }}
      footer={<Button kind="danger" label={confirmLabel} busy={form.saving} onPress={applyEnforcement} />}
      onClose={onClose}
    >
      <Text tone="text2">{message}</Text>
      {action === "suspend" && (
        <Menu>
          <SwitchField
            control={form.control}
            name="remove_content"
            label={`Also remove this ${removal.object}`}
            detail={removal.effect}
          />
        </Menu>
      )}
      <RadioListField
        control={form.control}
        name="violation"
        label="Reason"
        hint={`@${report.owner_handle} sees this, but not who chose it`}
        options={VIOLATION_OPTIONS}
      />
    </FormSheet>
  );
}
