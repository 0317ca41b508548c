import { CATEGORY_STYLES } from "@constants/categories";
import type { PartFormValues } from "@domain/catalog/partForm";
import { useBrandSuggestions } from "@lib/catalog/brands";
import type { ReactElement, ReactNode } from "react";
import { useWatch, type Control, type FieldPath } from "react-hook-form";
import { Row } from "../ui/Layout";
import type { Bound } from "../ui/form/Field";
import { SelectField } from "../ui/form/SelectField";
import { TextField } from "../ui/form/TextField";
import { optionsOf } from "../ui/options";

const CATEGORY_OPTIONS = optionsOf(CATEGORY_STYLES);

interface Props<Values extends { details: PartFormValues }, Output> {
  control: Control<Values, unknown, Output>;
  /** Rendered below the fields that identify the part. */
  children?: ReactNode;
}

/** The fields of any form that holds `partFormSchema` under the key `details`. */
export function PartDetailsFields<Values extends { details: PartFormValues }, Output>({
  control,
  children,
}: Props<Values, Output>): ReactElement {
  const bindField = (key: keyof PartFormValues): Bound<Values, Output> => ({
    control,
    name: `details.${key}` as FieldPath<Values>,
  });
  const brandSuggestions = useBrandSuggestions(String(useWatch(bindField("brand"))));
  return (
    <>
      <TextField
        {...bindField("brand")}
        label="Brand"
        placeholder="Who makes it"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={brandSuggestions}
      />
      <TextField
        {...bindField("name")}
        label="Part name"
        placeholder="As the maker lists it"
        autoCapitalize="words"
      />
      <Row gap={12} align="flex-start">
        <SelectField {...bindField("category")} grow label="Category" options={CATEGORY_OPTIONS} />
        <TextField
          {...bindField("part_number")}
          grow
          optional
          label="Part number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Row>
      {children}
      <TextField
        {...bindField("url")}
        optional
        label="Product link"
        icon="link-variant"
        placeholder="Paste the maker's product page"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
