import type { IconName } from "@constants/icons";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of every control that chooses one of a few. */
export interface Choice<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** The options of a table such as CATEGORY_STYLES, in its order. */
export function optionsOf<Value extends string>(
  looks: Record<Value, Omit<Option<Value>, "value">>,
): Option<Value>[] {
  return (Object.keys(looks) as Value[]).map((value) => ({
    value,
    label: looks[value].label,
    icon: looks[value].icon,
  }));
}
