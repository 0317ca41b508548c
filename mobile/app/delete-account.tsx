import { DeleteAccountFlow } from "@components/accounts/DeleteAccountFlow";
import type { ReactElement } from "react";

/** Outside (member), because a suspended account and one without a profile can also be deleted. */
export default function DeleteAccountRoute(): ReactElement {
  return <DeleteAccountFlow />;
}
