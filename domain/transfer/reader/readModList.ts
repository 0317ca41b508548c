import type { RecordState } from "../../build-log/record";
import type { Category } from "../../catalog/categories";
import { FIELD_LABELS, type Field } from "../fields";
import { listColumnWarnings } from "./columnWarnings";
import { inferDateOrder, isAmbiguous, listDateReadings, type DateOrder, type DateReadings } from "./dates";
import { getRowLabel, listMappedRows } from "./mappedRows";
import { parseRowValues, type RowValues } from "./parseRowValues";
import { listPartRows, type PartRow } from "./sections";
import type { ColumnFields, ReadProblem, SkipReason, Source } from "./source";
import { buildStatusKey, getDefaultState } from "./statuses";

/** The owner's choices in the preview. An absent one is inferred. */
export interface ReadOptions {
  fields?: ColumnFields;
  dateOrder?: DateOrder;
  /** Keyed by `StatusValue.key`. */
  states?: ReadonlyMap<string, RecordState>;
  /** The indexes of skipped rows to read as parts anyway. */
  restoredIndexes?: number[];
}

export interface ModRow extends RowValues {
  /** The index in `Source.rows`. */
  index: number;
  category: Category | null;
}

export interface SkippedRow {
  index: number;
  number: number;
  label: string;
  reason: SkipReason;
}

export interface StatusValue {
  key: string;
  /** As first written. Empty for the rows without a status. */
  label: string;
  firstPartName: string;
  rowCount: number;
  state: RecordState;
}

export interface AmbiguousDate {
  row: number;
  text: string;
  readings: DateReadings;
}

export interface ModList {
  rows: ModRow[];
  /** Each names a row that is missing from `rows`. */
  problems: ReadProblem[];
  warnings: ReadProblem[];
  skippedRows: SkippedRow[];
  statuses: StatusValue[];
  /** The first date that depends on `dateOrder`. */
  ambiguousDate: AmbiguousDate | null;
  dateOrder: DateOrder | null;
  /** What the owner must answer before `rows` can be imported. */
  question: "name_column" | "date_order" | null;
}

function collectStatuses(rows: PartRow[], chosenStates: ReadOptions["states"]): Map<string, StatusValue> {
  const keys = [...new Set(rows.map(({ status }) => buildStatusKey(status)))];
  const statuses = new Map<string, StatusValue>();
  for (const { status: label, texts } of rows) {
    const key = buildStatusKey(label);
    const status = statuses.get(key) ?? {
      key,
      label,
      firstPartName: texts.name,
      rowCount: 0,
      state: chosenStates?.get(key) ?? getDefaultState(key, keys),
    };
    statuses.set(key, { ...status, rowCount: status.rowCount + 1 });
  }
  return statuses;
}

function resolveDateOrder(
  rows: PartRow[],
  chosenOrder: DateOrder | undefined,
): Pick<ModList, "ambiguousDate" | "dateOrder"> {
  const dates = rows.flatMap(({ number, texts }) =>
    [texts.date, texts.removed_on]
      .filter(Boolean)
      .map((text) => ({ row: number, text, readings: listDateReadings(text) })),
  );
  return {
    ambiguousDate: dates.find(({ readings }) => isAmbiguous(readings)) ?? null,
    dateOrder: chosenOrder ?? inferDateOrder(dates.map(({ readings }) => readings)),
  };
}

/** Interprets `source`. Every row of it ends up in exactly one of `rows`, `problems` and `skippedRows`, unless restored. */
export function readModList(source: Source, options: ReadOptions = {}): ModList {
  const { fields = source.fields, restoredIndexes = [] } = options;
  const getHeader = (field: Field): string => source.headers[fields.indexOf(field)] ?? FIELD_LABELS[field];

  const mappedRows = listMappedRows(source, fields);
  const partRows = listPartRows(
    mappedRows.map((row) => (restoredIndexes.includes(row.index) ? { ...row, skipReason: null } : row)),
  );
  const wellFormedRows = partRows.filter(({ error }) => !error);
  const statuses = collectStatuses(wellFormedRows, options.states);
  const { ambiguousDate, dateOrder } = resolveDateOrder(wellFormedRows, options.dateOrder);
  const modList: ModList = {
    rows: [],
    problems: [],
    warnings: [...source.warnings, ...listColumnWarnings(source, fields)],
    skippedRows: mappedRows.flatMap((row) =>
      row.skipReason
        ? [{ index: row.index, number: row.number, label: getRowLabel(row), reason: row.skipReason }]
        : [],
    ),
    statuses: [...statuses.values()],
    ambiguousDate,
    dateOrder,
    question: ambiguousDate && !dateOrder ? "date_order" : null,
  };
  if (!fields.includes("name")) return { ...modList, question: "name_column" };

  for (const { index, number, error, texts, category, status } of partRows) {
    if (error) {
      modList.problems.push({ row: number, column: null, reason: error });
      continue;
    }
    const state = statuses.get(buildStatusKey(status))?.state ?? "installed";
    const { values, errors } = parseRowValues(texts, state, dateOrder);
    if (errors.length === 0) modList.rows.push({ ...values, index, category });
    modList.problems.push(
      ...errors.map(({ field, reason }) => ({ row: number, column: getHeader(field), reason })),
    );
  }
  return modList;
}
