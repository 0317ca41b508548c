import type { ReactElement, ReactNode } from "react";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkbox-marked" size={24} tone="blue" />
  ) : (
    <Icon name="checkbox-blank-outline" size={24} tone="text3" />
  );
}

interface Props extends Omit<TapProps, "children"> {
  /** What a screen reader says. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** The whole tappable row, including a `CheckboxIcon`. */
  children: ReactNode;
}

export function Checkbox({ label, isChecked, onChange, ...tap }: Props): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      {...tap}
    />
  );
}
