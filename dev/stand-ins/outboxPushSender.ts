import { randomUUID } from "node:crypto";
import type { PushSender, PushSettings } from "@domain/notifications/push";
import { paths } from "@domain/store/paths";
import { docAt, readDoc } from "@functions/shared/firestore";
import { getPushOutboxPath, type PushOutbox } from "./pushOutbox";

/** The server half of the development push gateway. Like a real one, it skips a user without a token. */
export const outboxPushSender: Pick<PushSender, "send"> = {
  async send(userId, payload) {
    const token = (await readDoc<PushSettings>(paths.settings(userId)))?.push_token;
    if (!token) return;
    const outbox: PushOutbox = { ...payload, token, push_id: randomUUID() };
    await docAt(getPushOutboxPath(userId)).set(outbox);
  },
};
