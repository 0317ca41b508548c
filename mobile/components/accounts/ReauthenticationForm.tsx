import type { Account } from "@context/account";
import { signInSchema } from "@domain/accounts/credentials";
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
  /** Exchanges an emailed code for a new sign-in. */
  onSubmitCode(code: string): Promise<void>;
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
  onSubmitCode,
  onSuccess,
  children,
}: Props): ReactElement {
  const { email, hasPassword } = account;
  const form = useForm(signInSchema, { email, password: "" });
  const codeRequest = useMutation({ mutationFn: () => requestEmailCode(email) });

  const submitPassword = form.submit(async (credentials) => {
    codeRequest.reset();
    await signIn(credentials);
    onSuccess?.();
  });

  if (codeRequest.isSuccess) {
    return (
      <EmailCodeForm
        email={email}
        header={header}
        submitLabel="Continue"
        onSubmit={(code) => onSubmitCode(code).then(onSuccess)}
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

  const codeButtonProps = { busy: codeRequest.isPending, onPress: () => codeRequest.mutate() };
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
      <EmailField control={form.control} name="email" readOnly />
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
