import type { ReactElement } from "react";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { PartStatusTag } from "../PartRow";

interface Props {
  hasDuplicates: boolean;
  isSaving: boolean;
  onSubmit(): void;
}

export function SubmitBar({ hasDuplicates, isSaving, onSubmit }: Props): ReactElement {
  return (
    <>
      <Row gap={10}>
        <PartStatusTag status="pending" />
        <Column grow>
          <Text variant="detail" tone="text2">
            {hasDuplicates
              ? "There's a match above. Use it, or tell us that yours is different."
              : "Goes on your build now. Everyone can find it once a moderator approves it."}
          </Text>
        </Column>
      </Row>
      <Button
        kind={hasDuplicates ? "secondary" : "primary"}
        label="Submit for review"
        busy={isSaving}
        disabled={hasDuplicates}
        onPress={onSubmit}
      />
    </>
  );
}
