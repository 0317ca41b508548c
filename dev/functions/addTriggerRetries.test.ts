import { onCustomEventPublished } from "firebase-functions/eventarc";
import { expect, test, vi } from "vitest";
import { addTriggerRetries } from "./addTriggerRetries";

const EVENT = { specversion: "1.0", id: "1", source: "test", type: "test", time: "", data: {} } as const;

function deliverEvent(handler: () => Promise<unknown>, { retry }: { retry: boolean }) {
  const trigger = onCustomEventPublished({ eventType: EVENT.type, retry }, handler);
  return (addTriggerRetries({ trigger }).trigger as typeof trigger)(EVENT);
}

function createHandlerFailingOnce() {
  return vi.fn().mockRejectedValueOnce(new Error("Transient failure")).mockResolvedValue("handled");
}

test("a trigger with the retry option runs again after a failure", async () => {
  await expect(deliverEvent(createHandlerFailingOnce(), { retry: true })).resolves.toBe("handled");
});

test("a trigger without the retry option fails on its first error", async () => {
  await expect(deliverEvent(createHandlerFailingOnce(), { retry: false })).rejects.toThrow(
    "Transient failure",
  );
});

test("a persistent failure is rethrown", async () => {
  const handler = vi.fn().mockRejectedValue(new Error("Persistent failure"));
  await expect(deliverEvent(handler, { retry: true })).rejects.toThrow("Persistent failure");
});
