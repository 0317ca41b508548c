import { getServices } from "@context/services";
import { useAction } from "@lib/data/useAction";
import { toastDone } from "@utils/toast";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { MenuRow } from "../ui/MenuRow";

async function composeEmail(address: string): Promise<void> {
  try {
    await openURL(`mailto:${address}`);
  } catch {
    // `openURL` rejects on a phone without a mail app.
    await setStringAsync(address);
    toastDone("Email address copied");
  }
}

/** Goes inside a `Menu`. */
export function ContactMenuRow(): ReactElement {
  const { email } = getServices().operator;
  const contact = useAction(composeEmail);
  return <MenuRow icon="lifebuoy" label="Contact us" detail={email} onPress={() => contact.mutate(email)} />;
}
