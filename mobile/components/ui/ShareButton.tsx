import { getServices } from "@context/services";
import { useAction } from "@lib/data/useAction";
import { createURL } from "expo-linking";
import type { ComponentProps, ReactElement } from "react";
import { IconButton } from "./Button";

interface Props extends Pick<ComponentProps<typeof IconButton>, "kind"> {
  title: string;
  route: string;
}

/** Shares a link that opens one of the app's screens. */
export function ShareButton({ title, route, kind }: Props): ReactElement {
  const share = useAction(() =>
    getServices().sharing.shareText(`${title} on Wrenchfolio: ${createURL(route)}`),
  );
  return <IconButton kind={kind} icon="export-variant" label="Share" onPress={() => share.mutate()} />;
}
