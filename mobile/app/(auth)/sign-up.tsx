import { SignUpForm } from "@components/accounts/SignUpForm";
import type { ReactElement } from "react";

export default function SignUpRoute(): ReactElement {
  return <SignUpForm />;
}
