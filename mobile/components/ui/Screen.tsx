import { GUTTER } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { goBack } from "@utils/navigation";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

/** `bleed` lets a photo or map run under the status bar. */
export function Screen({ bleed, children }: { bleed?: boolean; children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().screen, !bleed && { paddingTop: top }]}>{children}</View>;
}

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Sits at the right. */
  action?: ReactNode;
}

/** The top of a tab. */
export function TabHeader({ title, subtitle, action }: HeaderProps): ReactElement {
  return (
    <View style={useStyles().header}>
      <Row spread>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {action}
      </Row>
      {subtitle !== undefined && <Text tone="text2">{subtitle}</Text>}
    </View>
  );
}

/** The top of a pushed screen. `closes` marks a task to finish or abandon, not a place to come back from. */
export function PushedHeader({
  title,
  subtitle,
  action,
  closes,
}: HeaderProps & { closes?: boolean }): ReactElement {
  return (
    <Row gap={12} style={useStyles().header}>
      <IconButton
        label={closes ? "Close" : "Back"}
        icon={closes ? "close" : "chevron-left"}
        onPress={goBack}
      />
      <Column grow>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="detail" tone="text2" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

/** Holds a pushed screen's main action, clear of the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[useStyles().bar, { paddingBottom: Math.max(bottom, 12) }]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  bar: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
