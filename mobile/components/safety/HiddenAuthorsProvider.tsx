import { HiddenAuthorsContext } from "@context/hiddenAuthors";
import { useMe } from "@context/session";
import { listenToBlocks, useBlocks } from "@lib/safety/blocks";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";

/** Keeps the user's blocks current, and hides the users on the other side of them. Mount it once per session. */
export function HiddenAuthorsProvider({ children }: { children: ReactNode }): ReactElement {
  const uid = useMe().id;
  const blocks = useBlocks().data;
  const hiddenIds = useMemo(() => new Set(blocks?.map(({ id }) => id)), [blocks]);
  useEffect(() => listenToBlocks(uid), [uid]);
  return <HiddenAuthorsContext value={hiddenIds}>{children}</HiddenAuthorsContext>;
}
