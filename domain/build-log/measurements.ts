import { MINUTE_MS } from "../values/durations";
import { formatCount } from "../values/numbers";
import type { Parsed } from "../values/parsed";
import { MILESTONE_LIMITS } from "./milestone";

const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*)$/;
const DURATION = /^(?:(\d{1,2}):([0-5]\d)|(\d{1,4}))(?:[.,](\d{1,3}))?$/;

/** Parses a non-negative integer with optional thousands separators. Blank is null. */
export function parseWholeNumber(
  input: string,
  { max, example }: { max: number; example: number },
): Parsed<number | null> {
  const text = input.normalize("NFKC").trim();
  if (text === "") return { value: null };
  if (!WHOLE_NUMBER.test(text)) return { problem: `Enter a whole number, like ${formatCount(example)}` };
  const value = Number(text.replace(/\D/g, ""));
  return value > max ? { problem: `The most is ${formatCount(max)}` } : { value };
}

/** Parses "2:04.31" or "12.45", with either decimal mark, into milliseconds. Blank is null. */
export function parseDuration(input: string): Parsed<number | null> {
  const text = input.normalize("NFKC").trim();
  if (text === "") return { value: null };
  const [, minutes = "0", clockSeconds, plainSeconds = "0", fraction = ""] = DURATION.exec(text) ?? [];
  const seconds = Number(minutes) * 60 + Number(clockSeconds ?? plainSeconds);
  const value = seconds * 1000 + Number(fraction.padEnd(3, "0"));
  if (value === 0) return { problem: "Enter a time, like 2:04.31 or 12.45" };
  return value > MILESTONE_LIMITS.time_ms ? { problem: "The most is one hour" } : { value };
}

/** Formats as "2:04.31" or "12.453". `parseDuration` reads the result back exactly. */
export function formatDuration(milliseconds: number): string {
  const minutes = Math.floor(milliseconds / MINUTE_MS);
  const seconds = String(Math.floor(milliseconds / 1000) % 60);
  const fraction = String(milliseconds % 1000)
    .padStart(3, "0")
    .replace(/0$/, "");
  return minutes > 0 ? `${minutes}:${seconds.padStart(2, "0")}.${fraction}` : `${seconds}.${fraction}`;
}
