import type { IconName } from "@constants/icons";
import { useIosAnnouncement } from "@utils/useIosAnnouncement";
import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { Text } from "../Text";

export interface FieldLook {
  label: string;
  optional?: boolean;
  /** Replaces "Optional" at the right of the label, as a counter does. */
  note?: string;
  /** Under the field, until an error takes its place. */
  hint?: string;
  hintIcon?: IconName;
  /** Shares a row evenly with its siblings. */
  grow?: boolean;
}

/** Ties a field to its form. */
export interface Bound<Typed extends FieldValues, Value> {
  control: Control<Typed, unknown, Value>;
  name: FieldPath<Typed>;
}

/** A label above a control and its error below. */
export function Field({
  label,
  optional,
  note,
  hint,
  hintIcon,
  grow,
  error,
  children,
}: FieldLook & { error?: string; children: ReactNode }): ReactElement {
  useIosAnnouncement(error);
  const aside = note ?? (optional ? "Optional" : undefined);
  return (
    <Column gap={6} grow={grow}>
      <Row spread>
        <Text variant="detailStrong" tone="text2">
          {label}
        </Text>
        {aside !== undefined && (
          <Text variant="detail" tone="text3" numberOfLines={1}>
            {aside}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detailStrong" tone="red">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Row gap={4}>
            {hintIcon && <Icon name={hintIcon} size={14} tone="text3" />}
            <Text variant="detail" tone="text2">
              {hint}
            </Text>
          </Row>
        )
      )}
    </Column>
  );
}
