import { RecipientRejectedError, type MailSender } from "@functions/shared/MailSender";
import { createTransport } from "nodemailer";

export interface SmtpSettings {
  /** smtp://user:password@host:587 for STARTTLS, or smtps://user:password@host:465 for implicit TLS. */
  url: string;
  from: string;
}

/** Shorter than the app's request timeout, so that the user sees the actual failure. */
const DEFAULT_TIMEOUT_MS = 10_000;

/** Reply codes for a mailbox that does not exist or an address that is malformed. */
const INVALID_RECIPIENT_CODES = [501, 550, 551, 553];

function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === "RCPT TO" && INVALID_RECIPIENT_CODES.includes(responseCode);
}

/** `getSettings` is called for each message because secrets are not readable while functions are being deployed. */
export function createSmtpMailSender(
  getSettings: () => SmtpSettings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): MailSender {
  return {
    async send(to, subject, text) {
      const { url, from } = getSettings();
      const transport = createTransport({
        url,
        requireTLS: true,
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      try {
        await transport.sendMail({ from, to, subject, text });
      } catch (error) {
        if (!isRecipientRejection(error)) throw error;
        throw new RecipientRejectedError("The SMTP server rejected the recipient", { cause: error });
      }
    },
  };
}
