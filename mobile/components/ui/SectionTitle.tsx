import type { ReactElement, ReactNode } from "react";
import { Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  title: string;
  /** Quiet words at the right. */
  note?: string;
  /** The small capitals above a group of rows. */
  minor?: boolean;
  children?: ReactNode;
}

export function SectionTitle({ title, note, minor, children }: Props): ReactElement {
  return (
    <Row spread>
      <Text role="heading" variant={minor ? "overline" : "heading"} tone={minor ? "text2" : "text"}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="detail" tone="text3">
          {note}
        </Text>
      )}
      {children}
    </Row>
  );
}
