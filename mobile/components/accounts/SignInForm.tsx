import { signInSchema } from "@domain/accounts/credentials";
import { signIn } from "@lib/accounts/session";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { FormScreen } from "../ui/form/FormScreen";
import { useForm } from "../ui/form/useForm";
import { EmailField, PasswordField } from "./CredentialFields";
import { FormIntro } from "./FormIntro";

export function SignInForm(): ReactElement {
  const form = useForm(signInSchema, { email: "", password: "" });
  const submitCredentials = form.submit(signIn);

  function openWithEmail(pathname: "/reset-password" | "/email-code"): void {
    router.navigate({ pathname, params: { email: form.getValues("email") } });
  }

  return (
    <FormScreen
      problem={form.problem}
      footer={<Button label="Sign in" busy={form.saving} onPress={submitCredentials} />}
    >
      <FormIntro title="Welcome back" message="Your garage is where you left it." />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField control={form.control} name="password" onSubmitEditing={submitCredentials} />
      <Button
        kind="link"
        size="inline"
        label="Forgot password?"
        style={{ alignSelf: "flex-end" }}
        onPress={() => openWithEmail("/reset-password")}
      />
      <Button
        kind="secondary"
        size="small"
        label="Email me a code instead"
        onPress={() => openWithEmail("/email-code")}
      />
      <Button
        kind="link"
        size="small"
        label="New here? Start your garage"
        onPress={() => router.replace("/sign-up")}
      />
    </FormScreen>
  );
}
