import type { Tone } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { CARD_PADDING, RADIUS } from "@constants/layout";
import { TRANSITION_TIMING } from "@constants/motion";
import { themedStyles } from "@context/theme";
import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Card, Divider } from "./Card";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

interface Words {
  label: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
}

function BaseRow({
  label,
  detail,
  icon,
  iconTone,
  tone,
  children,
  ...tap
}: Words & TapProps & { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <Tap aria-label={label} accessibilityHint={detail} style={useStyles().row} {...tap}>
      {icon && <Icon name={icon} size={24} tone={iconTone ?? tone} />}
      <Column grow>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" tone="text2">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Tap>
  );
}

interface MenuRowProps extends Words {
  danger?: boolean;
  disabled?: boolean;
  onPress(): void;
  /** Sits before the chevron. */
  children?: ReactNode;
}

export function MenuRow({ danger, children, ...row }: MenuRowProps): ReactElement {
  return (
    <BaseRow tone={danger ? "red" : undefined} {...row}>
      {children}
      <Icon name="chevron-right" tone="text3" />
    </BaseRow>
  );
}

export interface SwitchRowProps extends Words {
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, TRANSITION_TIMING) }],
  }));
  return (
    <BaseRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...row}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </BaseRow>
  );
}

/** A card of rows with a line between each. */
export function Menu({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 50,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  track: { width: 50, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.edge },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: colors.white },
}));
