import type { PushSender } from "@domain/notifications/push";
import type { MailSender } from "./shared/MailSender";

/** The server's side of the media store. Removing what is already gone succeeds. */
export interface MediaCleaner {
  /** Removes every rendition of the photo at a path. */
  remove(path: string): Promise<void>;
  /** Removes every photo under `directory`. */
  removeDirectory(directory: string): Promise<void>;
}

/** What an entry hands to `createFunctions`. */
export interface ServerServices {
  mail: MailSender;
  media: MediaCleaner;
  push?: Pick<PushSender, "send">;
}
