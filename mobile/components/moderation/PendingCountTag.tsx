import { formatCount } from "@domain/values/numbers";
import { usePendingPartCount } from "@lib/moderation/partQueue";
import { useOpenReportCount } from "@lib/moderation/reportQueue";
import type { ReactElement } from "react";
import { Tag } from "../ui/Tag";

/** The number of parts and reports that await review. */
export function PendingCountTag(): ReactElement | null {
  const count = (usePendingPartCount() ?? 0) + (useOpenReportCount() ?? 0);
  return count ? <Tag hue="amber" icon="clock-outline" label={`${formatCount(count)} pending`} /> : null;
}
