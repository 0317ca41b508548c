import { emailInputSchema, type EmailCodeInput } from "@domain/accounts/credentialCalls";
import { requestEmailCode } from "@lib/accounts/credentials";
import { useState, type ReactElement } from "react";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/form/FormScreen";
import { useForm } from "../ui/form/useForm";
import { EmailField } from "./CredentialFields";
import { EmailCodeForm } from "./EmailCodeForm";
import { FormIntro } from "./FormIntro";

interface Props {
  title: string;
  message: string;
  initialEmail?: string;
  isEmailReadOnly?: boolean;
  submitLabel: string;
  onSubmit(input: EmailCodeInput): Promise<unknown>;
}

/** Two steps: asks for an address and sends it a code, then asks for that code. */
export function EmailCodeFlow({
  title,
  message,
  initialEmail = "",
  isEmailReadOnly,
  submitLabel,
  onSubmit,
}: Props): ReactElement {
  const form = useForm(emailInputSchema, { email: initialEmail });
  const [recipient, setRecipient] = useState<string | null>(null);

  const sendCode = form.submit(async ({ email }) => {
    await requestEmailCode(email);
    setRecipient(email);
  });

  if (recipient) {
    return (
      <EmailCodeForm
        email={recipient}
        submitLabel={submitLabel}
        onSubmit={(code) => onSubmit({ email: recipient, code })}
      >
        {!isEmailReadOnly && (
          <Button kind="link" size="small" label="Use a different email" onPress={() => setRecipient(null)} />
        )}
      </EmailCodeForm>
    );
  }
  return (
    <FormScreen
      problem={form.problem}
      footer={
        <Button label={form.problem ? "Retry" : "Email me a code"} busy={form.saving} onPress={sendCode} />
      }
    >
      <FormIntro title={title} message={message} />
      <EmailField
        control={form.control}
        name="email"
        readOnly={isEmailReadOnly}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
    </FormScreen>
  );
}
