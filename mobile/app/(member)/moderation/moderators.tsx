import { AddModeratorSheet } from "@components/moderation/AddModeratorSheet";
import { ModeratorList } from "@components/moderation/ModeratorList";
import { Button } from "@components/ui/Button";
import { PushedHeader, Screen } from "@components/ui/Screen";
import { useState, type ReactElement } from "react";

export default function ModeratorsRoute(): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const addButton = <Button size="pill" icon="plus" label="Add" onPress={() => setAdding(true)} />;
  return (
    <Screen>
      <PushedHeader title="Moderators" action={addButton} />
      <ModeratorList />
      {isAdding && <AddModeratorSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
