import { RADIUS } from "@constants/layout";
import type { SubmittedPart } from "@domain/catalog/part";
import type { SimilarParts } from "@domain/moderation/similarParts";
import { useSimilarParts } from "@lib/moderation/partQueue";
import type { ReactElement } from "react";
import { Notice } from "../../ui/Notice";
import { Bone, Skeleton } from "../../ui/Skeleton";

/** States no count above one, because `parts` is truncated. */
function describeSimilarParts({ matchedField, parts }: SimilarParts): string {
  if (parts.length === 0) return "No similar catalog parts";
  if (!matchedField) return parts.length === 1 ? "1 similar catalog part" : "Similar catalog parts";
  const subject = parts.length === 1 ? "1 catalog part has" : "Catalog parts have";
  return `${subject} this ${matchedField === "name" ? "name" : "number"}`;
}

export function SimilarPartsNotice({
  part,
  onCompare,
}: {
  part: SubmittedPart;
  onCompare(): void;
}): ReactElement {
  const { data, error, refetch } = useSimilarParts(part);
  if (data) {
    return (
      <Notice
        hue={data.matchedField ? "amber" : "neutral"}
        icon="content-duplicate"
        message={describeSimilarParts(data)}
        action={{ label: data.parts.length > 0 ? "Compare" : "Search", onPress: onCompare }}
      />
    );
  }
  if (error) {
    return (
      <Notice
        hue="neutral"
        icon="alert-circle-outline"
        message="Couldn't check the catalog"
        action={{ label: "Retry", onPress: refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <Bone height={44} radius={RADIUS.field} />
    </Skeleton>
  );
}
