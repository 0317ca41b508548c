import { existsSync } from "node:fs";
import { appendFile, readFile } from "node:fs/promises";
import type { MailSender } from "@functions/shared/MailSender";

export interface MailMessage {
  to: string;
  subject: string;
  body: string;
}

export interface Mailbox extends MailSender {
  /** Returns the messages sent to `recipient`, oldest first. */
  readMessages(recipient: string): Promise<MailMessage[]>;
}

/** A MailSender that prints each subject and appends the message to `file`, which other processes can read. */
export function createMailbox(file: string): Mailbox {
  return {
    async send(to, subject, body) {
      await appendFile(file, `${JSON.stringify({ to, subject, body })}\n`);
      console.log(`Mail to ${to}: ${subject}`);
    },

    async readMessages(recipient) {
      if (!existsSync(file)) return [];
      const lines = (await readFile(file, "utf8")).split("\n").slice(0, -1);
      return lines.map((line) => JSON.parse(line) as MailMessage).filter(({ to }) => to === recipient);
    },
  };
}
