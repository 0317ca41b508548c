import type { IconName } from "@constants/icons";
import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

interface Tab {
  name: string;
  label: string;
  idle: IconName;
  active: IconName;
  size?: number;
  /** For a label that is wider than a fifth of the narrowest screen. */
  minWidth?: number;
}

const TABS: Tab[] = [
  { name: "index", label: "Feed", idle: "view-dashboard-outline", active: "view-dashboard" },
  { name: "garage", label: "Garage", idle: "garage-variant", active: "garage-variant", size: 31 },
  { name: "events", label: "Events", idle: "calendar-month-outline", active: "calendar-month" },
  { name: "notifications", label: "Notifications", idle: "bell-outline", active: "bell", minWidth: 74 },
  { name: "profile", label: "Profile", idle: "account-circle-outline", active: "account-circle" },
];

/** A tab's badge is its screen's `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, idle, active, size = 26, minWidth }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const tone = isSelected ? "blue" : "text3";
        const badge = descriptors[route.key]?.options.tabBarBadge;
        const openTab = (): void => {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        };
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={badge ? `${label}, ${badge} unread` : label}
            onPress={openTab}
            style={[styles.tab, { minWidth }]}
          >
            <View style={styles.icon}>
              <Icon name={isSelected ? active : idle} size={size} tone={tone} />
            </View>
            <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
            {badge !== undefined && (
              <View style={styles.badge}>
                <Text variant="micro" tone="white" allowFontScaling={false}>
                  {badge}
                </Text>
              </View>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: "center", paddingTop: 5, paddingBottom: 4 },
  icon: { height: 31, justifyContent: "center" },
  badge: {
    position: "absolute",
    top: 3,
    left: "54%",
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.badge,
  },
}));
