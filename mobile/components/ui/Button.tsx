import type { Tone } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { RADIUS } from "@constants/layout";
import { useColors } from "@context/theme";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type ViewStyle } from "react-native";
import { Icon } from "./Icon";
import { square } from "./Layout";
import { ScalingTap, type TapProps } from "./Tap";
import { Text } from "./Text";

type Kind = "primary" | "secondary" | "tinted" | "danger" | "link" | "onPhoto";

const KINDS: Record<Kind, { foreground: Tone; background?: Tone; outline?: Tone }> = {
  primary: { foreground: "white", background: "accent" },
  secondary: { foreground: "text", background: "raised", outline: "line" },
  tinted: { foreground: "blue", background: "blueTint" },
  danger: { foreground: "red", background: "redTint" },
  link: { foreground: "blue" },
  onPhoto: { foreground: "white", background: "photoButton" },
};

const SIZES = {
  large: { minHeight: 52, borderRadius: RADIUS.button, paddingHorizontal: 24 },
  small: { minHeight: 44, borderRadius: RADIUS.field, paddingHorizontal: 14 },
  pill: { minHeight: 36, borderRadius: RADIUS.full, paddingHorizontal: 14 },
  /** Sits in a line of text. */
  inline: { minHeight: 28 },
};

const MAX_ICON_SIZE = 28;

function useSurface(kind: Kind): ViewStyle {
  const colors = useColors();
  const { background, outline } = KINDS[kind];
  return {
    backgroundColor: background && colors[background],
    borderColor: outline && colors[outline],
    borderWidth: outline ? 1 : 0,
  };
}

export interface ButtonProps extends Omit<TapProps, "children"> {
  label: string;
  icon?: IconName;
  kind?: Kind;
  size?: keyof typeof SIZES;
  busy?: boolean;
  /** Shares a row evenly with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  kind = "primary",
  size = "large",
  busy,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground } = KINDS[kind];
  return (
    <ScalingTap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      drawnSize={SIZES[size].minHeight}
      style={[styles.button, SIZES[size], useSurface(kind), grow && styles.grow, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={size === "large" ? 22 : 18} tone={foreground} />
      )}
      <Text variant={size === "large" ? "button" : "strong"} tone={foreground} centered>
        {label}
      </Text>
    </ScalingTap>
  );
}

interface IconButtonProps extends Omit<TapProps, "children"> {
  /** What a screen reader says. */
  label: string;
  icon: IconName;
  kind?: Kind;
  size?: number;
}

export function IconButton({
  label,
  icon,
  kind = "secondary",
  size = 40,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <ScalingTap
      aria-label={label}
      drawnSize={size}
      style={[square(size, RADIUS.full), useSurface(kind), style]}
      {...props}
    >
      <Icon
        name={icon}
        size={Math.min(Math.round(size * 0.58), MAX_ICON_SIZE)}
        tone={KINDS[kind].foreground}
      />
    </ScalingTap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  grow: { flex: 1, paddingHorizontal: 8 },
});
