import type { RecordState } from "../../build-log/record";

const TICK = /^(?:x|y|yes|true|1|\[x\])$|[✅✔✓☑☒]/iu;
const EMPTY_TICK = /^(?:n|no|false|0|\[ ?\])$|[📋☐⬜❌✗✘]/iu;

/** The first match wins, so that "not installed" and "to be ordered" are planned. */
const STATE_PATTERNS: [RecordState, RegExp][] = [
  [
    "planned",
    /\b(?:not|to[ -]?(?:be|do|buy|get|order|come)|plan(?:s|ned|ning)?|wish ?list|want(?:s|ed)?|need(?:s|ed)?(?! to install)|future|next|soon|upcoming|someday|maybe|backlog|shopping list)\b/i,
  ],
  ["planned", EMPTY_TICK],
  [
    "removed",
    /\b(?:removed|uninstalled|sold|returned|previous(?:ly)?|former|retired|taken off|for sale|struck out)\b/i,
  ],
  [
    "ordered",
    /\b(?:(?:back)?ordered|on (?:back)?order|on (?:the|its) way|in transit|shipped|delivered|received|arrived|bought|purchased|in hand|(?:in|on) (?:the )?(?:garage|box|mail|shelf)|a?waiting|to install|in ?progress)\b|[🛒📦🚚]/iu,
  ],
  ["installed", /\b(?:installed|fitted|done|completed?|finished|current(?:ly)?|testing|on (?:the )?car)\b/i],
  ["installed", TICK],
];

/** Returns the state that a status value or a heading implies, or null if it implies none. */
export function inferState(text: string): RecordState | null {
  return STATE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** False for 1 and 0, which can also be a quantity or a cost. */
export function isYesOrNo(cell: string): boolean {
  return !/\d/.test(cell) && (TICK.test(cell) || EMPTY_TICK.test(cell));
}

/** Status values that differ only in letter case or emoji presentation share a key. */
export function buildStatusKey(status: string): string {
  return status.replaceAll("\ufe0f", "").toLowerCase();
}

/**
 * An unrecognized status is planned, which keeps the part private. A blank one is installed, unless the only
 * other values in `allKeys` are ticks: it then means "not ticked".
 */
export function getDefaultState(key: string, allKeys: string[]): RecordState {
  if (key !== "") return inferState(key) ?? "planned";
  const otherKeys = allKeys.filter(Boolean);
  return otherKeys.length > 0 && otherKeys.every((other) => TICK.test(other)) ? "planned" : "installed";
}
