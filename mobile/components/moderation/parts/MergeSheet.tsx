import { GUTTER } from "@constants/layout";
import type { Part } from "@domain/catalog/part";
import { usePartSearch } from "@lib/catalog/usePartSearch";
import { describeProblem } from "@lib/data/problems";
import { reviewPart, useSimilarParts } from "@lib/moderation/partQueue";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PartRow } from "../../catalog/PartRow";
import { usePickerState } from "../../catalog/picker/usePickerState";
import { Button } from "../../ui/Button";
import { Card, CardSlice } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { Icon } from "../../ui/Icon";
import { SearchBox } from "../../ui/InputBox";
import { Column } from "../../ui/Layout";
import { List } from "../../ui/List";
import { Problem } from "../../ui/Notice";
import { SectionTitle } from "../../ui/SectionTitle";
import { Sheet } from "../../ui/Sheet";
import { Tap } from "../../ui/Tap";
import type { ReviewSheetProps } from "./ReviewCard";

function TargetRow({
  part,
  isSelected,
  onPress,
}: {
  part: Part;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const radio = (
    <Icon
      name={isSelected ? "radiobox-marked" : "radiobox-blank"}
      size={24}
      tone={isSelected ? "blue" : "edge"}
    />
  );
  return (
    <Tap role="radio" aria-checked={isSelected} onPress={onPress}>
      <PartRow part={part} trailing={radio} />
    </Tap>
  );
}

/** Compares a submission with similar catalog parts, or with search results, and merges it into the selected one. */
export function MergeSheet({ part, onClose }: ReviewSheetProps): ReactElement {
  const { text, search, isIdle, update } = usePickerState();
  const similar = useSimilarParts(part);
  const searchResults = usePartSearch(search, { enabled: !isIdle });
  const candidates = isIdle ? { ...similar, data: similar.data?.parts } : searchResults;
  const [targetId, setTargetId] = useState<string | null>(null);
  const target = candidates.data?.find(({ id }) => id === targetId);
  const merge = useMutation({
    mutationFn: ({ id }: Part) => reviewPart(part, { action: "merge", target_id: id }),
  });

  const footer = (
    <>
      <Problem message={merge.error && describeProblem(merge.error)} />
      <Button
        icon="call-merge"
        label="Merge into this part"
        disabled={!target}
        busy={merge.isPending}
        onPress={() => target && merge.mutate(target, { onSuccess: onClose })}
      />
    </>
  );
  const header = (
    <Column gap={10} style={styles.header}>
      <SectionTitle minor title="Submitted" />
      <Card flush dashed>
        <PartRow part={part} hue="amber" />
      </Card>
      <SectionTitle minor title={isIdle ? "Closest in the catalog" : "Search results"} />
    </Column>
  );
  return (
    <Sheet tall title="Compare and merge" footer={footer} onClose={onClose}>
      <Column style={styles.search}>
        <SearchBox
          placeholder="Search the catalog"
          value={text}
          onChangeText={(value) => update({ text: value })}
        />
      </Column>
      <List
        source={candidates}
        header={header}
        renderItem={(candidate, position) => (
          <CardSlice {...position}>
            <TargetRow
              part={candidate}
              isSelected={candidate === target}
              onPress={() => setTargetId(candidate.id)}
            />
          </CardSlice>
        )}
        empty={
          <EmptyState
            art="magnify"
            title="Nothing like it"
            message="Search under another name. If it's new, approve it instead."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  header: { paddingVertical: 10 },
});
