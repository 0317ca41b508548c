export interface MailSender {
  /** Sends a plain-text message. Rejects with RecipientRejectedError if `to` is permanently refused. */
  send(to: string, subject: string, body: string): Promise<void>;
}

export class RecipientRejectedError extends Error {}
