import { formatCount } from "@domain/values/numbers";
import { usePendingPartCount } from "@lib/moderation/partQueue";
import type { ReactElement } from "react";
import { Tag } from "../ui/Tag";

export function PendingCountTag(): ReactElement | null {
  const count = usePendingPartCount();
  return count ? <Tag hue="amber" icon="clock-outline" label={`${formatCount(count)} pending`} /> : null;
}
