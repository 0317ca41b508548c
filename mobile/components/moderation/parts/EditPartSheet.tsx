import { partFormSchema, toPartFormValues } from "@domain/catalog/partForm";
import { reviewPart } from "@lib/moderation/partQueue";
import type { ReactElement } from "react";
import { z } from "zod";
import { PartDetailsFields } from "../../catalog/PartDetailsFields";
import { Button } from "../../ui/Button";
import { FormSheet } from "../../ui/form/FormSheet";
import { useForm } from "../../ui/form/useForm";
import type { ReviewSheetProps } from "./ReviewCard";

const schema = z.object({ details: partFormSchema });

export function EditPartSheet({ part, onClose }: ReviewSheetProps): ReactElement {
  const form = useForm(schema, { details: toPartFormValues(part) });
  const approvePart = form.submit(async ({ details }) => {
    await reviewPart(part, { action: "approve", details });
    onClose();
  });
  return (
    <FormSheet
      title="Edit and approve"
      form={form}
      footer={<Button icon="check" label="Save and approve" busy={form.saving} onPress={approvePart} />}
      onClose={onClose}
    >
      <PartDetailsFields control={form.control} />
    </FormSheet>
  );
}
