import type { IconName } from "@constants/icons";
import { GUTTER, RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import type { Choice } from "./options";

const HEIGHT = 34;

interface Props {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that only acts, such as a suggestion. */
  selected?: boolean;
  /** It opens a list to choose from. */
  opens?: boolean;
  role?: "checkbox" | "radio";
  /** Shares a row evenly with its siblings. */
  grow?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  selected,
  opens,
  role = "checkbox",
  grow,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const activeTone = opens ? "blue" : "white";
  const tone = selected ? activeTone : "text2";
  const state = opens || selected === undefined ? {} : { role, "aria-checked": selected };
  return (
    <Tap
      {...state}
      aria-label={label}
      drawnSize={HEIGHT}
      onPress={onPress}
      style={[styles.chip, grow && styles.grow, selected && (opens ? styles.tinted : styles.filled)]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="detailStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {opens && <Icon name="chevron-down" size={16} tone={tone} />}
    </Tap>
  );
}

/** Chips that scroll sideways, out to the screen's edges. */
export function ChipRow({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={label ? "radiogroup" : undefined}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipChoice<Value>({ label, options, value, onChange }: Choice<Value>): ReactElement {
  return (
    <ChipRow label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: HEIGHT,
    paddingHorizontal: 14,
    flexShrink: 1,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  grow: { flex: 1, justifyContent: "center", paddingHorizontal: 4 },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  tinted: { backgroundColor: colors.blueTint, borderColor: colors.blueTint },
  // The padding leaves room for the chips' hit slop, which a scroll view would clip.
  row: { marginHorizontal: -GUTTER, marginVertical: -5, flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 5 },
}));
