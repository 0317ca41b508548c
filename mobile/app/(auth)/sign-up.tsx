import { PolicyLinks } from "@components/about/PolicyLinks";
import { EmailField, PasswordField } from "@components/accounts/CredentialFields";
import { FormIntro } from "@components/accounts/FormIntro";
import { Button } from "@components/ui/Button";
import { FormScreen } from "@components/ui/form/FormScreen";
import { useForm } from "@components/ui/form/useForm";
import { signUpSchema } from "@domain/accounts/credentials";
import { signUp } from "@lib/accounts/session";
import { router } from "expo-router";
import type { ReactElement } from "react";

export default function SignUpRoute(): ReactElement {
  const form = useForm(signUpSchema, { email: "", password: "" });
  const submit = form.submit(signUp);
  return (
    <FormScreen
      problem={form.problem}
      footer={<Button label="Create account" busy={form.saving} onPress={submit} />}
    >
      <FormIntro
        title="Start your garage"
        message="One account for every car you've owned, own or are about to."
      />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={submit} />
      <Button
        kind="link"
        size="small"
        label="Have an account? Sign in"
        onPress={() => router.replace("/sign-in")}
      />
      <PolicyLinks />
    </FormScreen>
  );
}
