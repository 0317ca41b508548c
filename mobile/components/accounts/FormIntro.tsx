import type { ReactElement } from "react";
import { Column } from "../ui/Layout";
import { Logo } from "../ui/Logo";
import { Text } from "../ui/Text";

/** The greeting above each step of signing in. */
export function FormIntro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap={16} style={{ paddingVertical: 8 }}>
      <Logo size={48} />
      <Column gap={6}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="lead" tone="text2">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
