import type { Report } from "@domain/safety/report";
import { useReportQueue } from "@lib/moderation/reportQueue";
import { useState, type ReactElement } from "react";
import { ReviewQueueList } from "../ReviewQueueList";
import { EnforcementSheet, type EnforcementAction } from "./EnforcementSheet";
import { ReportCard } from "./ReportCard";

export function ReportQueue(): ReactElement {
  const queue = useReportQueue();
  const [sheet, setSheet] = useState<{ action: EnforcementAction; report: Report } | null>(null);
  return (
    <>
      <ReviewQueueList
        source={queue}
        emptyMessage="No reports are waiting for review."
        renderCard={(group) => (
          <ReportCard group={group} onEnforce={(action) => setSheet({ action, report: group })} />
        )}
      />
      {sheet && <EnforcementSheet {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
