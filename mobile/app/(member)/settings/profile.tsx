import { ProfileForm } from "@components/accounts/ProfileForm";
import type { ReactElement } from "react";

export default function EditProfileRoute(): ReactElement {
  return <ProfileForm />;
}
