import type { Instant } from "@domain/store/documents";
import { formatAge } from "@domain/values/age";
import { useNow } from "@utils/useNow";
import type { ReactElement } from "react";
import { Text } from "./Text";

/** The time elapsed since `instant`, such as "12m". It updates while mounted. */
export function Age({ instant }: { instant: Instant }): ReactElement {
  return (
    <Text variant="detail" tone="text3" style={{ flexShrink: 0 }}>
      {formatAge(instant, useNow())}
    </Text>
  );
}
