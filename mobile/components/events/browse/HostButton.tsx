import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, type ButtonProps } from "../../ui/Button";

export function HostButton(props: Pick<ButtonProps, "kind" | "size">): ReactElement {
  return <Button icon="plus" label="Host one" onPress={() => router.navigate("/events/new")} {...props} />;
}
