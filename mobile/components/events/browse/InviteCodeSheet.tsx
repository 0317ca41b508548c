import { inviteFormSchema } from "@domain/events/invite";
import { useAction } from "@lib/data/useAction";
import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { TextField } from "../../ui/form/TextField";
import { useForm } from "../../ui/form/useForm";

export function InviteCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const form = useForm(inviteFormSchema, { eventId: "" });
  const paste = useAction(async () =>
    form.setValue("eventId", await getStringAsync(), { shouldValidate: true }),
  );
  const openEvent = form.submit(({ eventId }) => {
    onClose();
    router.navigate(`/events/${eventId}`);
  });
  return (
    <Sheet
      title="Open an invite"
      footer={<Button label="Open event" onPress={openEvent} />}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="eventId"
        label="Invite code or link"
        hint="Private events aren't listed. Their hosts hand out the code."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={openEvent}
        suffix={<Button kind="link" size="inline" label="Paste" onPress={() => paste.mutate()} />}
      />
    </Sheet>
  );
}
