import { RecipientRejectedError } from "@functions/shared/MailSender";
import { noop } from "es-toolkit";
import type { SMTPServerOptions } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { getSmtpUrl, startSmtpServer } from "../../../test/support/smtpServer";
import { createSmtpMailSender } from "./smtpMailSender";

async function startServer(options?: SMTPServerOptions) {
  const server = await startSmtpServer(options);
  onTestFinished(server.close);
  return { ...server, url: getSmtpUrl(server.port) };
}

function sendMessage(url: string, timeoutMs?: number) {
  const sender = createSmtpMailSender(() => ({ url, from: "Wrenchfolio <hello@example.com>" }), timeoutMs);
  return sender.send("maya@example.com", "Your code", "The code is 012345");
}

function rejectRecipients(responseCode: number): SMTPServerOptions {
  return {
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error("Rejected"), { responseCode })),
  };
}

test("delivers the sender, subject and body to the recipient", async () => {
  const { url, messages } = await startServer();
  await sendMessage(url);
  expect(messages).toMatchObject([{ recipients: ["maya@example.com"], isEncrypted: true }]);
  expect(messages[0]?.source.split("\r\n")).toEqual(
    expect.arrayContaining([
      "From: Wrenchfolio <hello@example.com>",
      "Subject: Your code",
      "The code is 012345",
    ]),
  );
});

test("sends nothing to a server without STARTTLS", async () => {
  const { url, messages } = await startServer({ disabledCommands: ["STARTTLS"], allowInsecureAuth: true });
  await expect(sendMessage(url)).rejects.toMatchObject({ code: "ETLS" });
  expect(messages).toEqual([]);
});

test("rejects an untrusted certificate by default", async () => {
  const url = new URL((await startServer()).url);
  url.search = "";
  await expect(sendMessage(url.href)).rejects.toThrow(/certificate/);
});

test("rejects when the password is wrong", async () => {
  const { port } = await startServer();
  await expect(sendMessage(getSmtpUrl(port, "wrong"))).rejects.toMatchObject({ code: "EAUTH" });
});

test("reports an unknown mailbox as RecipientRejectedError", async () => {
  const { url } = await startServer(rejectRecipients(550));
  await expect(sendMessage(url)).rejects.toBeInstanceOf(RecipientRejectedError);
});

test("reports a temporary recipient failure as the original SMTP error", async () => {
  const { url } = await startServer(rejectRecipients(451));
  await expect(sendMessage(url)).rejects.toMatchObject({ responseCode: 451 });
});

test("rejects when the connection is refused", async () => {
  const { port, close } = await startSmtpServer();
  await close();
  await expect(sendMessage(getSmtpUrl(port))).rejects.toThrow("ECONNREFUSED");
});

test.each<[string, SMTPServerOptions]>([
  ["sends no greeting", { onConnect: noop }],
  ["never acknowledges the message", { onData: (stream) => void stream.resume() }],
])("times out when the server %s", async (_name, options) => {
  const { url } = await startServer(options);
  await expect(sendMessage(url, 500)).rejects.toMatchObject({ code: "ETIMEDOUT" });
});
