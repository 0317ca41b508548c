import { unescape } from "es-toolkit";

/** One line of a forum post without its BBCode, Markdown or HTML. */
export interface PlainLine {
  text: string;
  indent: number;
  hasBullet: boolean;
  /** Marked as a heading: "## Engine", "== Engine ==", "[Engine]". */
  isTitle: boolean;
  /** Entirely bold or underlined. */
  isEmphasized: boolean;
  /** A tick, an empty box or a strikethrough, as a status value. */
  mark: string;
}

const BBCODE_TAG =
  /\[\/?(?:[bius]|strike|color|size|font|list|ul|ol|li|url|quote|code|spoiler|center|left|right|indent|h\d|heading|hr|table|tr|td|\*)(?:[= ][^\]]+)?\]/gi;
const HTML_TAG = /<\/?(?:[abiusp]|br|em|strong|del|span|div|font|ul|ol|li|h\d)(?:\s[^>]*)?\/?>/gi;
const IMAGE = /\[(img|attach)[^\]]*\].*?\[\/\1\]|!\[[^\]]*\]\([^)]*\)/gi;
const BBCODE_LINK = /\[url=["']?([^\]"']+)["']?\](.*?)\[\/url\]/gi;
const MARKDOWN_LINK = /\[([^\]]+)\]\((https?:[^)]+)\)/g;
const MARKDOWN_EMPHASIS = /\*{2,}|__|~~|`|(?<=^|\s)[*_](?=\S)|(?<=\S)[*_](?=$|[\s:,])/g;
const CODE_FENCE = /^\s*```.*/;

const LIST_ITEM_TAG = /\[\*\]|\[li\]|<li\b/i;
/** "-6AN" is a fitting size, and "2.5 inch" is not item 2. */
const BULLET =
  /^(?:[-–—](?![-–—]|\d+ ?an\b)>?|--(?!-)|\*(?!\*)|[+>•·◦▪▫■●○‣⁃►▶→➤»~\uf0b7]|o(?=\t)|\d{1,4}[.)](?=\s|\p{L}{2}))\s*/iu;
const DECORATIVE_EMOJI = /^(?:\p{Extended_Pictographic}[\ufe0f\u200d]?)+\s*/u;
const MARK = /\[[ x✓✔]?\]|[✅✔✓☑☒☐⬜❌✗✘📋🛒📦🚚]\ufe0f?/iu;
const LEADING_MARK = new RegExp(`^\\s*(?:${MARK.source}) `, "iu");
const MARK_BEFORE_NUMBER = new RegExp(`(?:${MARK.source})(?= [\\d.,]+$)`, "iu");
const STRIKETHROUGH =
  /^(?:\W|\[\*\])*?(?:~~[^~]+~~|\[(?:s|strike)\].*\[\/(?:s|strike)\]|<(?:s|del)>.*<\/(?:s|del)>)\P{L}*(?:sold|removed)?\W*$/iu;
const TITLE = /^#{1,6}(?:\s|(?=\p{L}))(.+?)#*$|^[-=~:_/]{2,}([^-=~:_/].*?)[-=~:_/]{2,}$|^\[([^\]]+)\]:?$/u;
const HEADING_TAG = /\[(?:h\d|heading)|<h\d/i;
const EMPHASIZED =
  /^(?:\*+[^*\s][^*]*(?<! )\*+|_+[^_]+_+|(?:\[[^\]]+\])*\[[bu]\][^[]+(?:\[\/\w+\])+|<(?:b|u|strong)>[^<]+<\/\w+>):?$/i;

/** A one-column CSV quotes a line that contains a comma or an inch mark. */
function unquoteLine(line: string): string {
  return /^"((?:[^"]|"")*)"$/.exec(line)?.[1]?.replaceAll('""', '"') ?? line;
}

export function startsWithBullet(line: string): boolean {
  return LIST_ITEM_TAG.test(line) || BULLET.test(line.trim()) || LEADING_MARK.test(line);
}

/** Splits a line that holds several `[*]` or `<li>` items, or HTML line breaks. */
export function splitMarkupLine(line: string): string[] {
  return line.split(/(?=\[\*\]|\[li\]|<li\b)|<br\s*\/?>/i);
}

/** A link becomes its text followed by its URL. */
export function stripMarkup(text: string): string {
  const plainText = text
    .replace(CODE_FENCE, "")
    .replace(IMAGE, "")
    .replace(BBCODE_LINK, "$2 $1 ")
    .replace(MARKDOWN_LINK, "$1 $2 ")
    .replace(/\[\/td\]/gi, " ")
    .replace(BBCODE_TAG, "")
    .replace(HTML_TAG, "")
    .replace(MARKDOWN_EMPHASIS, "");
  return unescape(plainText.replaceAll("&nbsp;", " ")).trim();
}

export function parseMarkupLine(line: string): PlainLine {
  const trimmed = unquoteLine(line.trim());
  const plainText = stripMarkup(trimmed);
  const isEmphasized = EMPHASIZED.test(trimmed) && !LIST_ITEM_TAG.test(line);
  const tick = MARK.exec(plainText)?.[0];
  // Before a final number, a mark also separates the name from the price.
  const unmarked = plainText.replace(MARK_BEFORE_NUMBER, "-").replace(MARK, "").trim();
  const title = TITLE.exec(unmarked)?.slice(1).join("");
  const text = (title ?? unmarked.replace(BULLET, "")).trim().replace(DECORATIVE_EMOJI, "");
  return {
    text: text.replace(/\s*\t\s*/g, " - ").replace(/\s+/g, " "),
    indent: line.search(/\S|$/),
    hasBullet:
      title === undefined &&
      (tick !== undefined ||
        LIST_ITEM_TAG.test(line) ||
        (!isEmphasized && BULLET.test(trimmed)) ||
        BULLET.test(unmarked)),
    isTitle: title !== undefined || HEADING_TAG.test(line),
    isEmphasized,
    mark: STRIKETHROUGH.test(trimmed) ? "Struck out" : (tick ?? ""),
  };
}
