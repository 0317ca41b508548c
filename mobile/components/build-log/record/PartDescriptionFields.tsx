import { CATEGORY_STYLES } from "@constants/categories";
import type { PartDescriptionValues } from "@domain/build-log/recordForm";
import type { ReactElement } from "react";
import type { Control, FieldPath } from "react-hook-form";
import { Row } from "../../ui/Layout";
import type { Bound } from "../../ui/form/Field";
import { SelectField } from "../../ui/form/SelectField";
import { TextField } from "../../ui/form/TextField";
import { optionsOf } from "../../ui/options";

/** The fields that describe a one-off, for any form that holds them under the key `part`. */
export function PartDescriptionFields<Values extends { part: PartDescriptionValues }, Result>({
  control,
}: {
  control: Control<Values, unknown, Result>;
}): ReactElement {
  const bindField = (key: keyof PartDescriptionValues): Bound<Values, Result> => ({
    control,
    name: `part.${key}` as FieldPath<Values>,
  });
  return (
    <>
      <TextField {...bindField("name")} label="Name" placeholder="Homemade aluminum skid plate" />
      <SelectField {...bindField("category")} label="Category" options={optionsOf(CATEGORY_STYLES)} />
      <Row gap={12} align="flex-start">
        <TextField {...bindField("brand")} label="Source" placeholder="Junkyard" optional grow />
        <TextField
          {...bindField("part_number")}
          label="Part number"
          optional
          grow
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Row>
    </>
  );
}
