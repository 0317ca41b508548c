import { codeInputSchema } from "@domain/accounts/credentialCalls";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, extractCode } from "@domain/accounts/emailCode";
import { isCodeRejection, requestEmailCode } from "@lib/accounts/credentials";
import { describeProblem } from "@lib/data/problems";
import { useMutation } from "@tanstack/react-query";
import { getStringAsync } from "expo-clipboard";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Field } from "../ui/form/Field";
import { FormScreen } from "../ui/form/FormScreen";
import { useForm } from "../ui/form/useForm";
import { CodeInput } from "./CodeInput";
import { FormIntro } from "./FormIntro";
import { ResendCodeButton } from "./ResendCodeButton";

const FIELD_LABEL = `${CODE_LENGTH}-digit code`;

interface Props {
  /** The address to which a code has just been sent. */
  email: string;
  /** Replaces the default header with its back button. */
  header?: ReactNode;
  submitLabel: string;
  onSubmit(code: string): Promise<unknown>;
  /** Secondary actions below the field. */
  children?: ReactNode;
}

/** Submits automatically when the last digit is entered. */
export function EmailCodeForm({ email, header, submitLabel, onSubmit, children }: Props): ReactElement {
  const form = useForm(codeInputSchema, { code: "" });
  const code = useWatch({ control: form.control, name: "code" });
  const [fieldError, setFieldError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  const resend = useMutation({
    mutationFn: () => requestEmailCode(email),
    onSuccess() {
      setResendCount((count) => count + 1);
      changeCode("");
    },
  });

  const submitCode = form.submit(async (values) => {
    resend.reset();
    try {
      await onSubmit(values.code);
    } catch (error) {
      if (!isCodeRejection(error)) throw error;
      form.setValue("code", "");
      setFieldError(describeProblem(error));
      void notificationAsync(NotificationFeedbackType.Error);
    }
  });

  function changeCode(newCode: string): void {
    setFieldError(undefined);
    form.setValue("code", newCode);
    if (newCode.length === CODE_LENGTH) submitCode();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await getStringAsync().catch(() => ""));
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else setFieldError("Copy the code from the email first.");
  }

  return (
    <FormScreen
      header={header}
      problem={resend.error ? describeProblem(resend.error) : form.problem}
      footer={
        <Button
          label={form.problem ? "Retry" : submitLabel}
          busy={form.saving}
          disabled={code.length < CODE_LENGTH}
          onPress={submitCode}
        />
      }
    >
      <FormIntro
        title="Check your email"
        message={`We sent ${resendCount > 0 ? "a new code" : "a code"} to ${email}.`}
      />
      <Field
        label={FIELD_LABEL}
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. Not there? Check your spam.`}
        error={fieldError}
      >
        <CodeInput label={FIELD_LABEL} value={code} isInvalid={Boolean(fieldError)} onChange={changeCode} />
      </Field>
      <Row>
        <Button grow kind="secondary" size="small" icon="content-paste" label="Paste" onPress={pasteCode} />
        <ResendCodeButton key={resendCount} busy={resend.isPending} onPress={() => resend.mutate()} />
      </Row>
      {children}
    </FormScreen>
  );
}
