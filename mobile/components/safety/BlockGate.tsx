import { useBlock } from "@lib/safety/blocks";
import { goBack } from "@utils/navigation";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SafetyButton } from "./SafetyButton";
import { UnblockButton } from "./UnblockButton";

interface Props {
  /** The user whose profile, vehicle or event `children` shows. */
  ownerId: string | null;
  children: ReactElement;
}

/** Replaces a screen while a block exists. Reporting stays possible, or blocking first would prevent a report. */
export function BlockGate({ ownerId, children }: Props): ReactElement {
  const block = useBlock(ownerId);
  if (!block) return children;

  const name = `@${block.handle}`;
  return (
    <ScrollScreen
      action={<SafetyButton title={name} target={{ type: "profile", id: block.id }} owner={block} />}
    >
      {block.is_blocker ? (
        <EmptyState
          art="cancel"
          title={`You blocked ${name}`}
          message="You don't see each other's builds, comments or events."
        >
          <UnblockButton block={block} size="small" />
        </EmptyState>
      ) : (
        <EmptyState
          art="eye-off-outline"
          title="This isn't available"
          message="You can't see what this account posts."
        >
          <Button kind="secondary" size="small" label="Go back" onPress={goBack} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
