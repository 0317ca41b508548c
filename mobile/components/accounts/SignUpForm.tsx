import { signUpSchema } from "@domain/accounts/credentials";
import { signUp } from "@lib/accounts/session";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { PolicyLinks } from "../about/PolicyLinks";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/form/FormScreen";
import { useForm } from "../ui/form/useForm";
import { EmailField, PasswordField } from "./CredentialFields";
import { FormIntro } from "./FormIntro";

export function SignUpForm(): ReactElement {
  const form = useForm(signUpSchema, { email: "", password: "" });
  const submitCredentials = form.submit(signUp);
  return (
    <FormScreen
      problem={form.problem}
      footer={<Button label="Create account" busy={form.saving} onPress={submitCredentials} />}
    >
      <FormIntro
        title="Start your garage"
        message="One account for every car you've owned, own or are about to."
      />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={submitCredentials} />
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
