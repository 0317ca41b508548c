import { useState, type ReactElement } from "react";
import { Problem } from "../Notice";
import { Sheet, type SheetProps } from "../Sheet";
import { DiscardSheet } from "./DiscardSheet";

interface Props extends SheetProps {
  changed: boolean;
  problem: string | null;
}

/** A short form in a sheet. It asks before it closes on unsaved changes. */
export function FormSheet({ changed, problem, footer, onClose, children, ...sheet }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const bottom = (
    <>
      <Problem message={problem} />
      {footer}
      {asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />}
    </>
  );
  return (
    <Sheet {...sheet} footer={bottom} onClose={changed ? () => setAsking(true) : onClose}>
      {children}
    </Sheet>
  );
}
