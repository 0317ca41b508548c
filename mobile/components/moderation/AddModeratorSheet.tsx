import { handleSchema } from "@domain/accounts/profile";
import { setModeratorRole } from "@lib/moderation/moderators";
import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";
import { z } from "zod";
import { Button } from "../ui/Button";
import { FormSheet } from "../ui/form/FormSheet";
import { TextField } from "../ui/form/TextField";
import { useForm } from "../ui/form/useForm";

const schema = z.object({ handle: handleSchema });

export function AddModeratorSheet({ onClose }: { onClose(): void }): ReactElement {
  const form = useForm(schema, { handle: "" });
  const grantRole = form.submit(async ({ handle }) => {
    await setModeratorRole({ handle, is_moderator: true });
    onClose();
    toastDone(`@${handle} is now a moderator`);
  });
  return (
    <FormSheet
      title="Add a moderator"
      form={form}
      footer={<Button label="Make moderator" busy={form.saving} onPress={grantRole} />}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="handle"
        label="Handle"
        prefix="@"
        hint="They can review parts and reports, suspend accounts, and add or remove moderators"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={grantRole}
      />
    </FormSheet>
  );
}
