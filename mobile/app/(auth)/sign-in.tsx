import { SignInForm } from "@components/accounts/SignInForm";
import type { ReactElement } from "react";

export default function SignInRoute(): ReactElement {
  return <SignInForm />;
}
