import { CARD_GAP } from "@constants/layout";
import type { Suspension } from "@domain/safety/suspension";
import { VIOLATION_LABELS } from "@domain/safety/violations";
import { formatAge } from "@domain/values/age";
import { liftSuspension, useSuspensions } from "@lib/moderation/suspensions";
import { toastDone } from "@utils/toast";
import { useNow } from "@utils/useNow";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PersonRow } from "../../accounts/PersonRow";
import { Button } from "../../ui/Button";
import { CardSlice } from "../../ui/Card";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { EmptyState } from "../../ui/EmptyState";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { ConnectionBanner } from "../../ui/Notice";
import { SectionTitle } from "../../ui/SectionTitle";

function LiftSheet({ suspension, onClose }: { suspension: Suspension; onClose(): void }): ReactElement {
  return (
    <ConfirmSheet
      title={`Let @${suspension.handle} back in?`}
      message="Their profile, builds and comments come back. Whatever was removed or cancelled stays that way."
      confirmLabel="Lift suspension"
      cancelLabel="Cancel"
      onConfirm={async () => {
        await liftSuspension(suspension.id);
        toastDone("Suspension lifted");
      }}
      onClose={onClose}
    />
  );
}

export function SuspensionList(): ReactElement {
  const suspensions = useSuspensions();
  const now = useNow();
  const [suspensionToLift, setSuspensionToLift] = useState<Suspension | null>(null);
  return (
    <>
      <List
        source={suspensions}
        header={
          <Column gap={CARD_GAP} style={styles.header}>
            <ConnectionBanner source={suspensions} />
            <SectionTitle minor title="Latest first" />
          </Column>
        }
        renderItem={(suspension, position) => (
          <CardSlice {...position}>
            <PersonRow
              handle={suspension.handle}
              detail={`${VIOLATION_LABELS[suspension.violation]} · ${formatAge(suspension.suspended_at, now)}`}
            >
              <Button
                kind="secondary"
                size="pill"
                label="Lift"
                aria-label={`Lift the suspension of @${suspension.handle}`}
                onPress={() => setSuspensionToLift(suspension)}
              />
            </PersonRow>
          </CardSlice>
        )}
        empty={
          <EmptyState
            art="account-check-outline"
            title="Nobody is suspended"
            message="Accounts suspended from a report show up here."
          />
        }
      />
      {suspensionToLift && (
        <LiftSheet suspension={suspensionToLift} onClose={() => setSuspensionToLift(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
