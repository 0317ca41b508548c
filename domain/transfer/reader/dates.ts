import { daySchema, type Day } from "../../values/days";
import { DAY_MS } from "../../values/durations";

export const DATE_ORDERS = ["mdy", "dmy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text means in each order. Null where that reading is not a calendar day. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTH_PREFIXES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const MONTH = String.raw`(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|\.)?`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const YEAR = String.raw`'?(${FULL_YEAR}|\d\d)`;

const FORMATS = {
  yearFirst: String.raw`(${FULL_YEAR})[-/.](\d\d?)[-/.](\d\d?)`,
  // Both separators must be the same, which excludes the size 2-1/16.
  yearLast: String.raw`(?=\d+(?:-\d+-|/\d+/|\.\d+\.))(\d\d?)[-/.](\d\d?)[-/.]${YEAR}`,
  dayThenMonth: `${DAY}(?: of)?[ /-]?${MONTH},?[ /-]?${YEAR}`,
  monthThenDay: `${MONTH}[ /-]${DAY},?[ /-]${YEAR}`,
  monthOnly: String.raw`${MONTH},? ${FULL_YEAR}|${MONTH}(?: '|-)\d\d|(?:0?[1-9]|1[0-2])[/.]${FULL_YEAR}`,
};

/** The source of a regular expression that finds a date in running text. Use it with the `i` flag. */
export const DATE_PATTERN = Object.values(FORMATS).join("|");

const createExactPattern = (format: string): RegExp => new RegExp(`^(?:${format})$`, "i");
const YEAR_FIRST = createExactPattern(FORMATS.yearFirst);
const COMPACT = createExactPattern(String.raw`(${FULL_YEAR})(\d\d)(\d\d)`);
const YEAR_LAST = createExactPattern(FORMATS.yearLast);
const DAY_THEN_MONTH = createExactPattern(FORMATS.dayThenMonth);
const MONTH_THEN_DAY = createExactPattern(FORMATS.monthThenDay);
const PARTIAL_DATE = createExactPattern(
  String.raw`${FORMATS.monthOnly}|(?:(?:spring|summer|fall|autumn|winter|early|mid|late) )?${FULL_YEAR}(?:-\d\d)?`,
);

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_OF_DAY = /(?:T|,? )\d\d?:\d\d.*$/;

/** A spreadsheet stores a date as the days since this one. The pattern covers 1954 to 2064. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^([2-5]\d{4})(?:[.,]\d+)?$/;

/** A two-digit year is read as at most this many years ahead. */
const MAX_YEARS_AHEAD = 5;

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return (2000 + Number(year) > new Date().getFullYear() + MAX_YEARS_AHEAD ? "19" : "20") + year;
}

/** `month` is a number or an English name. */
function buildDay(year = "", month = "", day = ""): Day | null {
  const monthNumber = Number(month) || MONTH_PREFIXES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  // The common case for the wrong date order. A failed `safeParse` is slow, because it builds an error.
  if (monthNumber > MONTH_PREFIXES.length) return null;
  const text = `${expandYear(year)}-${String(monthNumber).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return daySchema.safeParse(text).data ?? null;
}

function parseUnambiguousDate(text: string): Day | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return buildDay(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayFirst = DAY_THEN_MONTH.exec(text);
  if (dayFirst) return buildDay(dayFirst[3], dayFirst[2], dayFirst[1]);
  const monthFirst = MONTH_THEN_DAY.exec(text);
  if (monthFirst) return buildDay(monthFirst[3], monthFirst[1], monthFirst[2]);
  const serial = SERIAL_NUMBER.exec(text);
  return serial && new Date(SERIAL_EPOCH_MS + Number(serial[1]) * DAY_MS).toISOString().slice(0, 10);
}

/** A weekday and a time of day are ignored. */
export function listDateReadings(cell: string): DateReadings {
  const text = cell.normalize("NFKC").replace(WEEKDAY, "").replace(TIME_OF_DAY, "");
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return { mdy: buildDay(year, first, second), dmy: buildDay(year, second, first) };
  const day = parseUnambiguousDate(text);
  return { mdy: day, dmy: day };
}

/** Whether `cell` names a month, season or year but no day. */
export function isPartialDate(cell: string): boolean {
  return PARTIAL_DATE.test(cell);
}

export function isAmbiguous({ mdy, dmy }: DateReadings): boolean {
  return mdy !== null && dmy !== null && mdy !== dmy;
}

/** Whether `cell` is a date that could not also be a plain number. */
export function isWrittenDate(cell: string): boolean {
  const { mdy, dmy } = listDateReadings(cell);
  return (mdy ?? dmy) !== null && !/^\d+(?:[.,]\d+)?$/.test(cell);
}

/** Returns the order that dates such as 1/19/2024 prove, or null if none does or they disagree. */
export function inferDateOrder(readings: DateReadings[]): DateOrder | null {
  const hasMonthFirst = readings.some(({ mdy, dmy }) => mdy && !dmy);
  const hasDayFirst = readings.some(({ mdy, dmy }) => dmy && !mdy);
  if (hasMonthFirst === hasDayFirst) return null;
  return hasMonthFirst ? "mdy" : "dmy";
}
