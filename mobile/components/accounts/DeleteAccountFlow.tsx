import { useAccountState } from "@context/account";
import { deleteAccount } from "@lib/accounts/deleteAccount";
import { useOwnProfile } from "@lib/accounts/ownProfile";
import { describeProblem } from "@lib/data/problems";
import { useMutation } from "@tanstack/react-query";
import { goBack } from "@utils/navigation";
import { toastDone } from "@utils/toast";
import { useState, type ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconTile } from "../ui/Icon";
import { IconList, type IconListItem } from "../ui/IconList";
import { Menu } from "../ui/MenuRow";
import { Problem } from "../ui/Notice";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";
import { ExportMenuRow } from "./ExportMenuRow";
import { ReauthenticationGate } from "./ReauthenticationGate";

const DELETED_CONTENT: IconListItem[] = [
  {
    icon: "garage-variant",
    title: "Your garage",
    detail:
      "Every vehicle, part, cost, milestone and photo. Parts you added to the catalog stay, without your name.",
  },
  {
    icon: "account-circle-outline",
    title: "Your profile and activity",
    detail: "Your comments, follows and followers. Someone else can take your handle.",
  },
  {
    icon: "calendar-remove",
    title: "Your events",
    detail: "Those you host are cancelled and their attendees told. You leave those you joined.",
  },
];

function SummaryStep({ onContinue }: { onContinue(): void }): ReactElement {
  const profile = useOwnProfile().data;
  return (
    <ScrollScreen
      title="Delete account"
      footer={<Button kind="danger" label="Continue" onPress={onContinue} />}
    >
      <Text variant="lead" tone="text2">
        {profile
          ? `This erases @${profile.handle} and everything in it, for good.`
          : "This erases your email and sign-in. You haven't added anything else."}
      </Text>
      {profile && (
        <>
          <IconList hue="red" items={DELETED_CONTENT} />
          <SectionTitle minor title="Keep a copy first" />
          <Menu>
            <ExportMenuRow />
          </Menu>
        </>
      )}
    </ScrollScreen>
  );
}

function ConfirmationStep(): ReactElement {
  const email = useAccountState(({ account }) => account?.email);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toastDone("Your account is deleted"),
  });
  const footer = (
    <>
      <Problem message={deletion.error && describeProblem(deletion.error)} />
      <Button
        kind="danger"
        label="Delete my account"
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button kind="secondary" label="Keep my account" disabled={deletion.isPending} onPress={goBack} />
    </>
  );
  return (
    <ScrollScreen title="Delete account" subtitle={email} footer={footer}>
      <EmptyState
        art={<IconTile name="delete-outline" hue="red" size={64} round />}
        title="Delete it for good?"
        message="This is the last step. Nobody can undo it, including us."
      />
    </ScrollScreen>
  );
}

/** Explains the consequences, requires a recent sign-in, then asks for the final confirmation. */
export function DeleteAccountFlow(): ReactElement {
  const [hasReadSummary, setHasReadSummary] = useState(false);
  if (!hasReadSummary) return <SummaryStep onContinue={() => setHasReadSummary(true)} />;
  return (
    <ReauthenticationGate message="One quick check before you delete your account.">
      <ConfirmationStep />
    </ReauthenticationGate>
  );
}
