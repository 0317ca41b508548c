import { getPeriods } from "../../build-log/periods";
import { RECORD_LIMITS, type RecordState } from "../../build-log/record";
import { PART_LIMITS } from "../../catalog/part";
import { idSchema } from "../../store/documents";
import { formatDay, today, type Day } from "../../values/days";
import { formatMoney, MAX_COST_CENTS } from "../../values/money";
import { formatCount } from "../../values/numbers";
import { FIELD_LABELS, type Field, type FieldTexts } from "../fields";
import { earlierPeriodsSchema, isChronological } from "../import/entry";
import { parseCost, parseCount } from "./amounts";
import { isAmbiguous, isPartialDate, listDateReadings, type DateOrder } from "./dates";

export interface RowValues {
  name: string;
  brand: string | null;
  part_number: string | null;
  catalog_id: string | null;
  state: RecordState;
  quantity: number;
  /** For the whole quantity. */
  cost_cents: number | null;
  date: Day | null;
  removed_on: Day | null;
  earlier_periods: string[];
  notes: string | null;
  public_notes: string | null;
  /** Values that a record has no field for, such as "Quantity: 5 qt". They are appended to the private note. */
  remarks: string[];
}

export interface FieldError {
  field: Field;
  reason: string;
}

const MAX_QUOTED_LENGTH = 30;

/** Parses the fields of one row, collecting every error instead of stopping at the first. */
class RowParser {
  readonly errors: FieldError[] = [];
  readonly remarks: string[] = [];

  constructor(
    private readonly texts: FieldTexts,
    private readonly dateOrder: DateOrder | null,
  ) {}

  addError(field: Field, reason: string): null {
    const text = this.texts[field];
    const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    this.errors.push({ field, reason: text ? `"${excerpt}": ${reason}` : reason });
    return null;
  }

  private addRemark(field: Field): null {
    this.remarks.push(`${FIELD_LABELS[field]}: ${this.texts[field]}`);
    return null;
  }

  parseText(field: Field, maxLength: number): string | null {
    const text = this.texts[field];
    return text.length > maxLength
      ? this.addError(field, `Keep it to ${formatCount(maxLength)} characters`)
      : text || null;
  }

  parseQuantity(): number {
    return this.texts.quantity === ""
      ? 1
      : (parseCount(this.texts.quantity) ?? this.addRemark("quantity") ?? 1);
  }

  parseTotalCost(quantity: number): number | null {
    const field = this.texts.cost === "" ? "unit_cost" : "cost";
    const cost = parseCost(this.texts[field]);
    if ("problem" in cost) return this.addError(field, cost.problem);
    if (field === "cost" || cost.value === null) return cost.value;
    if (this.texts.quantity !== "" && parseCount(this.texts.quantity) === null) {
      return this.addError("quantity", "A cost each needs a whole number here");
    }
    const total = cost.value * quantity;
    return total > MAX_COST_CENTS
      ? this.addError(field, `The most is ${formatMoney(MAX_COST_CENTS)}`)
      : total;
  }

  /** An ambiguous date stays null until `dateOrder` is known. */
  parseDate(field: "date" | "removed_on", state: RecordState): Day | null {
    const text = this.texts[field];
    if (text === "") return null;
    if (isPartialDate(text)) return this.addRemark(field);
    const readings = listDateReadings(text);
    if (isAmbiguous(readings) && !this.dateOrder) return null;
    const day = (this.dateOrder && readings[this.dateOrder]) ?? readings.mdy ?? readings.dmy;
    if (!day) return this.addError(field, "Enter a full date, like 2024-03-15");
    return day > today() && state !== "planned"
      ? this.addError(field, `${formatDay(day)} is in the future`)
      : day;
  }

  parseEarlierPeriods(): string[] {
    if (this.texts.earlier_periods === "") return [];
    const periods = this.texts.earlier_periods.split(/\s+/).filter(Boolean);
    if (earlierPeriodsSchema.safeParse(periods).success) return periods;
    this.addError("earlier_periods", "Write each period like 2022-04-01/2022-11-15");
    return [];
  }
}

/** `values` is meaningful only if `errors` is empty. A removal date overrides `statusState`. */
export function parseRowValues(
  texts: FieldTexts,
  statusState: RecordState,
  dateOrder: DateOrder | null,
): { values: RowValues; errors: FieldError[] } {
  const parser = new RowParser(texts, dateOrder);
  if (texts.name === "") parser.addError("name", "The part has no name");
  if (/^\d[.,]\d+E\+\d+$/i.test(texts.part_number)) {
    parser.addError(
      "part_number",
      "The spreadsheet rounded this number. Format the column as text and type it again",
    );
  }

  const state = texts.removed_on ? "removed" : statusState;
  const quantity = parser.parseQuantity();
  const values: RowValues = {
    name: parser.parseText("name", PART_LIMITS.name)?.replace(/\s*\n\s*/g, " ") ?? "",
    brand: parser.parseText("brand", PART_LIMITS.brand),
    part_number: parser.parseText("part_number", PART_LIMITS.part_number),
    catalog_id: texts.catalog_id ? (idSchema.safeParse(texts.catalog_id).data ?? null) : null,
    state,
    quantity,
    cost_cents: parser.parseTotalCost(quantity),
    date: parser.parseDate("date", state),
    removed_on: parser.parseDate("removed_on", state),
    earlier_periods: parser.parseEarlierPeriods(),
    notes: parser.parseText("notes", RECORD_LIMITS.notes),
    public_notes: parser.parseText("public_notes", RECORD_LIMITS.notes),
    remarks: parser.remarks,
  };
  if (!isChronological(getPeriods({ ...values, installed_on: values.date }))) {
    parser.addError(values.removed_on ? "removed_on" : "earlier_periods", "The dates are out of order");
  }
  return { values, errors: parser.errors };
}
