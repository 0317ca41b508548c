import type { SubmittedPart } from "@domain/catalog/part";
import { usePartQueue } from "@lib/moderation/partQueue";
import { useState, type ReactElement } from "react";
import { ReviewQueueList } from "../ReviewQueueList";
import { EditPartSheet } from "./EditPartSheet";
import { MergeSheet } from "./MergeSheet";
import { RejectSheet } from "./RejectSheet";
import { ReviewCard, type ReviewSheetName } from "./ReviewCard";

/** The list of pending parts. It has no header, so that it can be one segment of the moderation screen. */
export function PartQueue(): ReactElement {
  const queue = usePartQueue();
  const [sheet, setSheet] = useState<{ name: ReviewSheetName; part: SubmittedPart } | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <ReviewQueueList
        source={queue}
        emptyMessage="No parts are waiting for review."
        renderCard={(part) => <ReviewCard part={part} onOpenSheet={(name) => setSheet({ name, part })} />}
      />
      {sheet?.name === "edit" && <EditPartSheet part={sheet.part} onClose={closeSheet} />}
      {sheet?.name === "reject" && <RejectSheet part={sheet.part} onClose={closeSheet} />}
      {sheet?.name === "merge" && <MergeSheet part={sheet.part} onClose={closeSheet} />}
    </>
  );
}
