import { getEventPhase, isFull } from "@domain/events/event";
import type { Instant } from "@domain/store/documents";
import type { EventDetail } from "@lib/events/eventDetail";
import type { ComponentProps } from "react";
import type { Tag } from "../ui/Tag";

type TagProps = ComponentProps<typeof Tag>;

/** Returns the status tags that apply to an event, most important first. */
export function getStatusTags({ event, role }: EventDetail, now: Instant): TagProps[] {
  const phase = getEventPhase(event, now);
  const isOpenToJoin = phase === "upcoming";
  const tags: TagProps[] = [];
  if (phase === "cancelled") tags.push({ label: "Cancelled", icon: "cancel", hue: "red" });
  if (phase === "ended") tags.push({ label: "Ended", icon: "history" });
  if (phase === "started") tags.push({ label: "On now", icon: "clock-outline", hue: "amber" });
  if (role === "attendee" && phase !== "cancelled")
    tags.push({ label: "Joined", icon: "check", hue: "green" });
  if (!event.is_public) tags.push({ label: "Private", icon: "lock" });
  if (role === "host" && isOpenToJoin) tags.push({ label: "Hosting", icon: "bullhorn", hue: "blue" });
  if (isOpenToJoin && isFull(event)) tags.push({ label: "Full", icon: "account-off-outline" });
  if (isOpenToJoin && event.require_plate) tags.push({ label: "Plate required", icon: "card-text-outline" });
  return tags;
}
