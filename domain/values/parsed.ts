import { z } from "zod";

/** What typed text means, or what to tell the person who typed it. */
export type Parsed<Value> = { value: Value } | { problem: string };

/** A form field whose text a parser turns into the stored value. */
export function parsedField<Value>(parse: (text: string) => Parsed<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if ("value" in parsed) return parsed.value;
    context.addIssue(parsed.problem);
    return z.NEVER;
  });
}
