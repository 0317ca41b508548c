import { useMe } from "@context/session";
import { setGarageVisibility } from "@lib/accounts/ownProfile";
import { useAction } from "@lib/data/useAction";
import type { ReactElement } from "react";
import { Menu, SwitchRow } from "../ui/MenuRow";

const PUBLIC = { icon: "earth", iconTone: "blue", detail: "Anyone can find and follow your builds" } as const;
const PRIVATE = { icon: "lock-outline", detail: "Off. Only you can see your builds" } as const;

/** It moves only once the server has made the change, so it never says private of a garage that is not. */
export function VisibilitySwitch(): ReactElement {
  const me = useMe();
  const change = useAction((isPublic: boolean) => setGarageVisibility(me, isPublic));
  const look = me.garage_public ? PUBLIC : PRIVATE;
  const underWay = change.variables ? "Opening the doors…" : "Hiding your builds…";
  return (
    <Menu>
      <SwitchRow
        {...look}
        label="Public garage"
        detail={change.isPending ? underWay : look.detail}
        value={me.garage_public}
        disabled={change.isPending}
        onChange={change.mutate}
      />
    </Menu>
  );
}
