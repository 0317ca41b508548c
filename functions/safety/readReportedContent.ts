import type { Profile } from "@domain/accounts/profile";
import type { Comment } from "@domain/comments/comment";
import type { CarEvent } from "@domain/events/event";
import type { ReportedContent, ReportTarget } from "@domain/safety/report";
import { paths } from "@domain/store/paths";
import { vehicleName } from "@domain/vehicles/vehicle";
import { compact } from "es-toolkit";
import { readDoc } from "../shared/firestore";
import { readVehicle } from "../vehicles/readVehicle";

async function readVehicleContent(id: string, reporterId: string): Promise<ReportedContent | null> {
  const vehicle = await readVehicle(id);
  // A report must not disclose another user's private vehicle, to the reporter or to moderators.
  if (!vehicle || !(vehicle.is_public || vehicle.owner_id === reporterId)) return null;
  const { owner_id, owner_handle, description, photo_urls } = vehicle;
  return { owner_id, owner_handle, title: vehicleName(vehicle), text: description, photo_urls };
}

async function readCommentContent(
  vehicleId: string,
  id: string,
  reporterId: string,
): Promise<ReportedContent | null> {
  const [vehicleContent, comment] = await Promise.all([
    readVehicleContent(vehicleId, reporterId),
    readDoc<Comment>(paths.comment(vehicleId, id)),
  ]);
  if (!vehicleContent || !comment || comment.deleted) return null;
  return {
    owner_id: comment.author_id,
    owner_handle: comment.author_handle,
    title: vehicleContent.title,
    text: comment.body,
    photo_urls: [],
  };
}

async function readEventContent(id: string): Promise<ReportedContent | null> {
  const event = await readDoc<CarEvent>(paths.event(id));
  if (!event?.host_id || !event.host_handle) return null;
  return {
    owner_id: event.host_id,
    owner_handle: event.host_handle,
    title: event.title,
    text: compact([event.spot_name, event.description]).join("\n") || null,
    photo_urls: [],
  };
}

async function readProfileContent(id: string): Promise<ReportedContent | null> {
  const profile = await readDoc<Profile>(paths.profile(id));
  if (!profile) return null;
  const { handle, bio, avatar_url } = profile;
  return {
    owner_id: id,
    owner_handle: handle,
    title: `@${handle}`,
    text: bio,
    photo_urls: compact([avatar_url]),
  };
}

/** Returns null if `target` does not exist or `reporterId` may not read it. */
export function readReportedContent(
  target: ReportTarget,
  reporterId: string,
): Promise<ReportedContent | null> {
  switch (target.type) {
    case "vehicle":
      return readVehicleContent(target.id, reporterId);
    case "comment":
      return readCommentContent(target.vehicle_id, target.id, reporterId);
    case "event":
      return readEventContent(target.id);
    case "profile":
      return readProfileContent(target.id);
  }
}
