import type { BrowserContext, Request } from "@playwright/test";
import { range } from "es-toolkit";

/** A WebChannel session of Firestore's Listen stream. */
interface Session {
  latestUrl: URL;
  messageCount: number;
  activeTargetIds: Set<number>;
}

function recordMessages(sessions: Map<string, Session>, request: Request) {
  const url = new URL(request.url());
  const sessionId = url.searchParams.get("SID");
  if (!sessionId || !url.pathname.endsWith("/Listen/channel")) return;
  const body = new URLSearchParams(request.postData() ?? "");
  const count = Number(body.get("count"));
  if (count === 0) return;

  const activeTargetIds = sessions.get(sessionId)?.activeTargetIds ?? new Set();
  for (const index of range(count)) {
    const { addTarget, removeTarget } = JSON.parse(body.get(`req${index}___data__`) ?? "{}");
    if (addTarget) activeTargetIds.add(addTarget.targetId);
    else activeTargetIds.delete(removeTarget);
  }
  sessions.set(sessionId, { latestUrl: url, messageCount: Number(body.get("ofs")) + count, activeTargetIds });
}

function removeTargets({ latestUrl, messageCount, activeTargetIds }: Session) {
  const url = new URL(latestUrl);
  url.searchParams.set("RID", String(Number(url.searchParams.get("RID")) + 1));
  const database = url.searchParams.get("database");
  const body = new URLSearchParams({ count: String(activeTargetIds.size), ofs: String(messageCount) });
  for (const [index, removeTarget] of [...activeTargetIds].entries()) {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  }
  return fetch(url, { method: "POST", body, signal: AbortSignal.timeout(10_000) });
}

/**
 * Returns a function that unsubscribes the Firestore listeners that the pages of `context` left active.
 * The emulator otherwise keeps them after a page closes, and each one slows every later write to its collection.
 */
export function trackFirestoreListeners(context: BrowserContext) {
  const sessions = new Map<string, Session>();
  context.on("response", (response) => recordMessages(sessions, response.request()));
  // The request can fail for a session that the SDK has already closed.
  return () => Promise.allSettled([...sessions.values()].map(removeTargets));
}
