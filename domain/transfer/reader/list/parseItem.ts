import { compact } from "es-toolkit";
import type { FieldTexts } from "../../fields";
import { DATE_PATTERN } from "../dates";
import { splitAtPrice } from "./prices";

export type ListItem = Pick<
  FieldTexts,
  "name" | "part_number" | "quantity" | "cost" | "unit_cost" | "date" | "status" | "notes"
>;

const LINK = /https?:\/\/[^\s)\]]+/;
const ORDER_NUMBER = /\b(?:order|invoice|tracking) ?(?:#|no\.?|number)? ?:? ?[\w-]*\d{3}[\w-]*/;
/** Without "from", a phone number has the shape of a part number. */
const SELLER_WITH_PHONE = /\bfrom [a-z ,]{1,30}\(?\d{3}\)?[ .-]\d{3}[.-]\d{4}\b\)?/;
const PAYMENT_WITHOUT_CURRENCY = /\bpaid \d+(?:[.,]\d+)*(?: cash)?(?=$|, |[)\]])/;
/** Moved out of the name, which is public. */
const PRIVATE_TEXT = new RegExp(
  [LINK, ORDER_NUMBER, SELLER_WITH_PHONE, PAYMENT_WITHOUT_CURRENCY].map(({ source }) => source).join("|"),
  "gi",
);

/** Also private. It has no end marker, so it is matched only after every other detail is taken out. */
const SELLER = /\b(?:bought|purchased|got)(?: it| them)? (?:from|off) [^()\]]+/i;

// Each of the following patterns captures its value in the first group.
const PART_NUMBER =
  /(?:\b(?:p\/n|pn|mpn|sku|part (?:no\.?|number))[ :#]+|\bpart ?#:? ?|(?<=^|[\s([])#)((?=[\w./-]*\d)\w[\w./-]{2,}\w)/i;
const DATE = new RegExp(String.raw`(?:\b(?:on|in) )?(?<![\w./-])(${DATE_PATTERN})(?![\w/"+]|[.-]\d)`, "i");
const STATUS =
  /(?<=[-–—,:] |[([]|\d )(not (?:yet )?installed(?: yet)?|installed|fitted|done|planned|future|someday|want(?:ed)?|(?:need )?to (?:buy|order|install)|wish ?list|(?:coming )?soon|(?:back)?ordered|on order|on the way|shipped|delivered|(?:sitting )?in (?:the )?(?:garage|box)|(?:awaiting|waiting (?:on|for|to)) install|removed|sold)(?=\s*(?:$|[-–—,!()\]]|for [$€£]))/i;
const DATED_STATUS = /\b(installed|fitted|ordered|removed|sold):?\s*$/i;
/** The verb of a diary line, once its date is taken out: "6/1/21 - removed roof rack". */
const LEADING_VERB = /^[\s:–—-]*(installed|fitted|ordered|removed|sold) /i;
/** "4 x $150" and "$150 x 4", in which the price is per unit. */
const MULTIPLIERS = [
  /(?<=^|[\s(])(\d\d?) ?[x×] ?(?=[$€£]\d)/,
  /(?<=[-–—:,] |\()(\d\d?) ?@ ?(?=[$€£]\d)/,
  /(?<= )(\d\d?) ?@ ?(?=[$€£][\d.,]+ ?(?:=|\/?ea))/,
  /(?<=[$€£][\d.,]+) ?[x×] ?(\d\d?)\b/,
];
/** None of these matches a size or a model, such as "4x4", "17 x 9", "4 x 100" or "BMW X5". */
const QUANTITIES = [
  /(?<=[-–—:,] )(\d\d?)(?= for [$€£])/,
  /\b(?:qty|quantity)\.?:? ?(\d{1,3})\b/i,
  /^(\d{1,3})[x×] /i,
  /^(\d{1,3}) [x×] (?=\D|\d{3}\/\d\d|\d\dx\d)/i,
  /^\((\d\d?)\) /,
  /[([][x×] ?(\d{1,3})[)\]]/,
  /[([](\d{1,3}) ?(?:[x×]|pcs)[)\]]/i,
  /(?<!\b(?:[Bb][Mm][Ww]|[Ss][Cc][Tt])| 1[3-9]| 2[0-4])(?:^| )[x×](\d\d?)(?=$|[\s,)])/,
  /(?<! [\d./-]+"?) [x×] (\d\d?)(?=$|,| [-–—($€£@])/,
  / \(([2-9])\)(?=$|(?: [-–—])? [$€£])/,
];

function cleanPunctuation(text: string): string {
  return text
    .replace(/[\s,;:–—-]+(?=[)\]])|(?<=[([])[\s,;]+/g, "")
    .replace(/\(\)|\[\]/g, "")
    .replace(/\s+/g, " ")
    .replace(/ [-–—](?= [-–—] )| (?=,)/g, "")
    .replace(/^(?:[\s,;:|=–—]|[.-](?!\d))+|(?:\.\.|[\s,;:|=@…([–—-])[\s,;:|=@.…([–—-]*$/g, "");
}

/** Repairs the bracket that is cut when a price is taken out of "Pads (front, $80)". */
function balanceBrackets(text: string): string {
  if (/\([^)]*$/.test(text)) return `${text})`;
  if (/\[[^\]]*$/.test(text)) return `${text}]`;
  return cleanPunctuation(text.replace(/^([^([]*)[)\]]/, "$1"));
}

/** Directly after a word, "31/10/15" is more likely a size and "06/2013" a fitment. */
function isPlausibleDate(date: string, precedingText: string): boolean {
  return /[a-z]|^\d{4}|\d\D\d+\D\d{4}$/i.test(date) || /(?:^|[-–—,:([\d]|ed) ?$/.test(precedingText);
}

/** Takes the details out of one list item. What remains is its name. */
export function parseItem(text: string): ListItem {
  const privateTexts = text.match(PRIVATE_TEXT) ?? [];
  let remainder = text.replace(PRIVATE_TEXT, "");
  const extractValue = (...patterns: RegExp[]): string => {
    const pattern = patterns.find((candidate) => candidate.test(remainder));
    const value = pattern?.exec(remainder)?.[1] ?? "";
    if (pattern) remainder = remainder.replace(pattern, "");
    return value;
  };

  const part_number = extractValue(PART_NUMBER);
  const dateMatch = DATE.exec(remainder);
  const textBeforeDate = remainder.slice(0, dateMatch?.index);
  const hasDate = dateMatch !== null && isPlausibleDate(dateMatch[0], textBeforeDate);
  const datedStatus = hasDate ? DATED_STATUS.exec(textBeforeDate)?.[1] : undefined;
  if (datedStatus)
    remainder = remainder.replace(textBeforeDate, () => textBeforeDate.replace(DATED_STATUS, ""));
  const date = hasDate ? extractValue(DATE) : "";
  const verb = hasDate ? extractValue(LEADING_VERB) : "";
  const status = datedStatus ?? (verb || extractValue(STATUS));
  // The amount of a sale was received, not paid.
  if (/^sold$/i.test(verb)) remainder = remainder.replace(/(?:for )?(?=[$€£]\d)/, "sold for ");
  const multiplier = extractValue(...MULTIPLIERS);
  const quantity = multiplier || extractValue(...QUANTITIES);

  const { before = remainder, after = "", price = "", isPerUnit = false } = splitAtPrice(remainder) ?? {};
  const isUnitPrice = isPerUnit || (multiplier !== "" && !remainder.includes("="));
  const [name = "", ...comments] = compact(
    [before, after].map((part) => balanceBrackets(cleanPunctuation(part))),
  );
  const seller = SELLER.exec(name)?.[0].trim();
  return {
    name: seller ? cleanPunctuation(name.replace(SELLER, "")) : name,
    part_number,
    quantity,
    cost: isUnitPrice ? "" : price,
    unit_cost: isUnitPrice ? price : "",
    date,
    status,
    notes: compact([seller, ...comments, ...privateTexts]).join("\n"),
  };
}
