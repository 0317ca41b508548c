import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { noop } from "es-toolkit";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { LOOPBACK } from "../../dev/stand-ins/ports";

const USERNAME = "wrenchfolio";
const PASSWORD = "p@ss/word";

export interface ReceivedMessage {
  recipients: string[];
  isEncrypted: boolean;
  /** The headers and the body. */
  source: string;
}

/** The URL accepts the self-signed certificate that smtp-server ships. */
export function getSmtpUrl(port: number, password = PASSWORD): string {
  return `smtp://${USERNAME}:${encodeURIComponent(password)}@${LOOPBACK}:${port}?tls.rejectUnauthorized=false`;
}

/** Starts an SMTP server on loopback that offers STARTTLS and requires authentication. */
export async function startSmtpServer(options: SMTPServerOptions = {}, port = 0) {
  const messages: ReceivedMessage[] = [];
  const server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error("Invalid credentials"));
    },
    async onData(stream, { envelope, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, isEncrypted: secure, source: await text(stream) });
      callback();
    },
    ...options,
  });
  // A client that disconnects during the TLS handshake raises an error event.
  server.on("error", noop);
  const listener = server.listen(port, LOOPBACK);
  await once(listener, "listening");
  return {
    port: (listener.address() as AddressInfo).port,
    messages,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
