import { passwordInputSchema } from "@domain/accounts/credentialCalls";
import { changePassword } from "@lib/accounts/credentials";
import { toastDone } from "@utils/toast";
import type { ReactElement, ReactNode } from "react";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/form/FormScreen";
import { useForm } from "../ui/form/useForm";
import { PasswordField } from "./CredentialFields";
import { FormIntro } from "./FormIntro";

interface Props {
  title: string;
  message: string;
  /** Replaces the default header with its back button. */
  header?: ReactNode;
  onSaved(): void;
  /** Secondary actions below the field. */
  children?: ReactNode;
}

/** Requires a recent sign-in. */
export function NewPasswordForm({ title, message, header, onSaved, children }: Props): ReactElement {
  const form = useForm(passwordInputSchema, { password: "" });
  const savePassword = form.submit(async ({ password }) => {
    await changePassword(password);
    toastDone("Password saved");
    onSaved();
  });
  return (
    <FormScreen
      header={header}
      problem={form.problem}
      footer={<Button label="Save password" busy={form.saving} onPress={savePassword} />}
    >
      <FormIntro title={title} message={message} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={savePassword}
      />
      {children}
    </FormScreen>
  );
}
