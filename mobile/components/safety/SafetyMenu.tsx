import { REPORT_TARGET_STYLES } from "@constants/reports";
import { useMe } from "@context/session";
import type { Profile } from "@domain/accounts/profile";
import type { ReportTarget } from "@domain/safety/report";
import { blockUser, useBlock } from "@lib/safety/blocks";
import { toastDone } from "@utils/toast";
import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { Column } from "../ui/Layout";
import { Menu, MenuRow } from "../ui/MenuRow";
import { Notice } from "../ui/Notice";
import { ReportSheet } from "./ReportSheet";

export interface SafetySubject {
  target: ReportTarget;
  /** The user who posted `target`. */
  owner: Pick<Profile, "id" | "handle">;
}

/** The Report and Block rows. It stays after a report is sent, so that blocking is one more tap. */
export function SafetyMenu({
  target,
  owner,
  onBlocked,
}: SafetySubject & { onBlocked(): void }): ReactElement {
  const uid = useMe().id;
  const [openSheet, setOpenSheet] = useState<"report" | "block" | null>(null);
  const [isReported, setIsReported] = useState(false);
  const isBlocked = useBlock(owner.id)?.is_blocker === true;
  const closeSheet = (): void => setOpenSheet(null);

  const blockOwner = async (): Promise<void> => {
    await blockUser(uid, owner.id);
    onBlocked();
    toastDone(`Blocked @${owner.handle}`);
  };

  return (
    <Column>
      <Column gap={12}>
        {isReported && (
          <Notice hue="green" icon="check-circle" message="Report sent. A moderator will review it." />
        )}
        <Menu>
          <MenuRow
            icon="flag-outline"
            label={`Report ${REPORT_TARGET_STYLES[target.type].noun}`}
            disabled={isReported}
            onPress={() => setOpenSheet("report")}
          />
          {!isBlocked && (
            <MenuRow
              danger
              icon="cancel"
              label={`Block @${owner.handle}`}
              onPress={() => setOpenSheet("block")}
            />
          )}
        </Menu>
      </Column>
      {openSheet === "report" && (
        <ReportSheet target={target} onSent={() => setIsReported(true)} onClose={closeSheet} />
      )}
      {openSheet === "block" && (
        <ConfirmSheet
          title={`Block @${owner.handle}?`}
          message="You won't see each other's builds, comments or events. Follows and comments on each other's builds are erased, and so are spots at each other's events. We won't notify them."
          confirmLabel="Block"
          cancelLabel="Cancel"
          onConfirm={blockOwner}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
