import { useAccountState, type Account } from "@context/account";
import type { ReactElement } from "react";
import { ScrollScreen } from "../ui/ScrollScreen";
import { RowsSkeleton } from "../ui/Skeleton";

/** Shows a skeleton screen until Auth has restored the session. */
export function AccountLoader({ children }: { children(account: Account): ReactElement }): ReactElement {
  const account = useAccountState((state) => state.account);
  if (account) return children(account);
  return (
    <ScrollScreen>
      <RowsSkeleton />
    </ScrollScreen>
  );
}
