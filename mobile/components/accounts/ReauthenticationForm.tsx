import type { Account } from "@context/account";
import type { EmailCodeInput } from "@domain/accounts/credentialCalls";
import { emailSchema, signInSchema } from "@domain/accounts/credentials";
import { requestEmailCode } from "@lib/accounts/credentials";
import { signIn } from "@lib/accounts/session";
import { describeProblem } from "@lib/data/problems";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/form/FormScreen";
import { useForm } from "../ui/form/useForm";
import { EmailField, PasswordField } from "./CredentialFields";
import { EmailCodeForm } from "./EmailCodeForm";
import { FormIntro } from "./FormIntro";

interface Props {
  account: Account;
  title: string;
  message: string;
  /** Replaces the default header with its back button. */
  header?: ReactNode;
  isEmailEditable?: boolean;
  /** Exchanges an emailed code for a new sign-in. */
  onSubmitCode(input: EmailCodeInput): Promise<void>;
  onSuccess?(): void;
  /** Secondary actions below the fields. */
  children?: ReactNode;
}

/** Signs `account` in again, by password or by emailed code. */
export function ReauthenticationForm({
  account,
  title,
  message,
  header,
  isEmailEditable,
  onSubmitCode,
  onSuccess,
  children,
}: Props): ReactElement {
  const { email, hasPassword } = account;
  const form = useForm(signInSchema, { email, password: "" });
  const codeRequest = useMutation({ mutationFn: requestEmailCode });

  const requestCode = async (): Promise<void> => {
    if (await form.trigger("email")) codeRequest.mutate(emailSchema.parse(form.getValues("email")));
  };

  const submitPassword = form.submit(async (credentials) => {
    codeRequest.reset();
    await signIn(credentials);
    onSuccess?.();
  });

  if (codeRequest.isSuccess) {
    return (
      <EmailCodeForm
        email={codeRequest.variables}
        header={header}
        submitLabel="Continue"
        onSubmit={(code) => onSubmitCode({ email: codeRequest.variables, code }).then(onSuccess)}
      >
        {hasPassword && (
          <Button
            kind="link"
            size="small"
            label="Use my password instead"
            onPress={() => codeRequest.reset()}
          />
        )}
        {children}
      </EmailCodeForm>
    );
  }

  const codeButtonProps = { busy: codeRequest.isPending, onPress: () => void requestCode() };
  return (
    <FormScreen
      header={header}
      problem={codeRequest.error ? describeProblem(codeRequest.error) : form.problem}
      footer={
        hasPassword ? (
          <Button label="Continue" busy={form.saving} onPress={submitPassword} />
        ) : (
          <Button label="Email me a code" {...codeButtonProps} />
        )
      }
    >
      <FormIntro title={title} message={message} />
      <EmailField control={form.control} name="email" readOnly={!isEmailEditable} />
      {hasPassword && (
        <>
          <PasswordField control={form.control} name="password" onSubmitEditing={submitPassword} />
          <Button kind="secondary" size="small" label="Email me a code instead" {...codeButtonProps} />
        </>
      )}
      {children}
    </FormScreen>
  );
}
