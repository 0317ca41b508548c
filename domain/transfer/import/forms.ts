import { z } from "zod";
import { FIELD_LABELS, FIELDS } from "../fields";

export const pasteFormSchema = z.object({
  source: z.string().regex(/\S/, "Paste your list here, or choose a file"),
});

/** The form value of a column that fills no field. */
export const IGNORED_COLUMN = "ignored";

/** Only the private notes can take several columns. */
export const columnsFormSchema = z.object({
  fields: z
    .array(
      z.enum([...FIELDS, IGNORED_COLUMN]).transform((field) => (field === IGNORED_COLUMN ? null : field)),
    )
    .superRefine((fields, context) => {
      for (const [index, field] of fields.entries()) {
        if (field && field !== "notes" && fields.indexOf(field) !== fields.lastIndexOf(field)) {
          context.addIssue({
            code: "custom",
            path: [index],
            message: `Only one column can be ${FIELD_LABELS[field]}`,
          });
        }
      }
    }),
});
