import { createHash } from "node:crypto";

/** Converts `key`, such as an email address, to a valid document id that does not contain it. */
export function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}
