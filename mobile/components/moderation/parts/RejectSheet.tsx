import { PART_LIMITS } from "@domain/catalog/part";
import { rejectReasonSchema } from "@domain/moderation/calls";
import { reviewPart } from "@lib/moderation/partQueue";
import type { ReactElement } from "react";
import { z } from "zod";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { FormSheet } from "../../ui/form/FormSheet";
import { TextField } from "../../ui/form/TextField";
import { useForm } from "../../ui/form/useForm";
import type { ReviewSheetProps } from "./ReviewCard";

const schema = z.object({ reason: rejectReasonSchema });

const REASON_PRESETS = [
  {
    label: "Can't confirm it",
    reason: "We couldn't confirm this part. Add its part number or a link to the maker's page.",
  },
  { label: "Too vague", reason: "The name is too vague. Use the name that the maker lists it under." },
  { label: "Wrong brand", reason: "That brand doesn't seem to make this part. Check who does." },
  {
    label: "Homemade",
    reason: "The catalog lists only parts that others can buy. Keep this one as a one-off.",
  },
];

export function RejectSheet({ part, onClose }: ReviewSheetProps): ReactElement {
  const form = useForm(schema, { reason: "" });
  const rejectPart = form.submit(async ({ reason }) => {
    await reviewPart(part, { action: "reject", reason });
    onClose();
  });
  return (
    <FormSheet
      title="Reject this part?"
      form={form}
      footer={<Button kind="danger" label="Reject part" busy={form.saving} onPress={rejectPart} />}
      onClose={onClose}
    >
      <Text tone="text2">
        {part.brand} {part.name}
      </Text>
      <Row wrap>
        {REASON_PRESETS.map(({ label, reason }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        countTo={PART_LIMITS.reject_reason}
        placeholder="What would get it approved?"
        hint={`@${part.submitter_handle} sees this, but not who wrote it`}
      />
    </FormSheet>
  );
}
