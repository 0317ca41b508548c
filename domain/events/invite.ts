import { z } from "zod";
import { parsedField, type Parsed } from "../values/parsed";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** Extracts the event id from an invite code, a link, or a whole message that contains either. */
export function parseInvite(text: string): Parsed<string> {
  const eventId = UUID_PATTERN.exec(text.toLowerCase())?.[0];
  return eventId ? { value: eventId } : { problem: "Paste the whole invite code or link" };
}

export const inviteFormSchema = z.object({ eventId: parsedField(parseInvite) });
