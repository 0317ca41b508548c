import { useMe } from "@context/session";
import { useState, type ComponentProps, type ReactElement } from "react";
import { IconButton } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { SafetyMenu, type SafetySubject } from "./SafetyMenu";

interface Props extends SafetySubject, Pick<ComponentProps<typeof IconButton>, "kind"> {
  /** The name of `target`. */
  title: string;
}

/** A top bar button that opens `SafetyMenu`. It renders nothing for the user's own content. */
export function SafetyButton({ title, kind, ...subject }: Props): ReactElement | null {
  const uid = useMe().id;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  if (subject.owner.id === uid) return null;
  return (
    <Column>
      <IconButton
        kind={kind}
        icon="dots-horizontal"
        label="Report or block"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          <SafetyMenu {...subject} onBlocked={closeSheet} />
        </Sheet>
      )}
    </Column>
  );
}
