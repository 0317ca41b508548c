import { escape } from "es-toolkit";

/** HTML that is safe to insert without escaping. Only `markup` creates it. */
export interface Markup {
  readonly html: string;
}

type Interpolation = Markup | Markup[] | string | number | false | null | undefined;

function renderValue(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return typeof value === "object" ? value.html : escape(String(value));
}

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { html: literals.map((literal, index) => literal + renderValue(values[index])).join("") };
}
