import type { RecordState } from "@domain/build-log/record";
import type { Hue } from "./colors";
import type { IconName } from "./icons";

export const RECORD_STATE_STYLES: Record<RecordState, { label: string; icon: IconName; hue: Hue }> = {
  installed: { label: "Installed", icon: "check-circle", hue: "green" },
  ordered: { label: "Ordered", icon: "truck-fast-outline", hue: "violet" },
  planned: { label: "Planned", icon: "clipboard-list-outline", hue: "neutral" },
  removed: { label: "Removed", icon: "archive-arrow-down-outline", hue: "neutral" },
};
