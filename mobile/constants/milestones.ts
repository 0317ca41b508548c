import type { MilestoneType, TimeKind } from "@domain/build-log/milestone";
import type { Hue } from "./colors";
import type { IconName } from "./icons";

export const MILESTONE_STYLES: Record<MilestoneType, { label: string; icon: IconName; hue: Hue }> = {
  purchase: { label: "Purchase", icon: "key-variant", hue: "green" },
  install: { label: "Install", icon: "wrench", hue: "blue" },
  dyno: { label: "Dyno", icon: "gauge", hue: "violet" },
  show: { label: "Show", icon: "trophy", hue: "amber" },
  track: { label: "Track", icon: "flag-checkered", hue: "red" },
  other: { label: "Other", icon: "star-four-points", hue: "teal" },
};

export const TIME_KIND_STYLES: Record<TimeKind, { label: string }> = {
  lap: { label: "Lap" },
  quarter_mile: { label: "Quarter mile" },
};
