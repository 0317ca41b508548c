import type { Block } from "@domain/safety/block";
import { useAction } from "@lib/data/useAction";
import { unblockUser } from "@lib/safety/blocks";
import { toastDone } from "@utils/toast";
import type { ReactElement } from "react";
import { Button, type ButtonProps } from "../ui/Button";

export function UnblockButton({ block, size }: { block: Block } & Pick<ButtonProps, "size">): ReactElement {
  const unblock = useAction(async () => {
    await unblockUser(block.id);
    toastDone(`Unblocked @${block.handle}`);
  });
  return (
    <Button
      kind="secondary"
      size={size}
      label="Unblock"
      aria-label={`Unblock @${block.handle}`}
      busy={unblock.isPending}
      onPress={() => unblock.mutate()}
    />
  );
}
