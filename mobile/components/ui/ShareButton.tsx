import { getServices } from "@context/services";
import { useAction } from "@lib/data/useAction";
import { createURL } from "expo-linking";
import type { ComponentProps, ReactElement } from "react";
import { Button, IconButton } from "./Button";

interface Props extends Pick<ComponentProps<typeof IconButton>, "kind"> {
  title: string;
  route: string;
  /** Without it, the button shows only its icon. */
  label?: string;
}

/** Shares a link that opens one of the app's screens. */
export function ShareButton({ title, route, kind, label }: Props): ReactElement {
  const share = useAction(() =>
    getServices().sharing.shareText(`${title} on Wrenchfolio: ${createURL(route)}`),
  );
  const ButtonComponent = label === undefined ? IconButton : Button;
  return (
    <ButtonComponent
      kind={kind}
      icon="export-variant"
      label={label ?? "Share"}
      onPress={() => share.mutate()}
    />
  );
}
