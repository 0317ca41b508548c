import type { IconName } from "@constants/icons";
import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../ui/Icon";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

const TABS: { name: string; label: string; idle: IconName; active: IconName; size?: number }[] = [
  { name: "index", label: "Feed", idle: "view-dashboard-outline", active: "view-dashboard" },
  { name: "garage", label: "Garage", idle: "garage-variant", active: "garage-variant", size: 31 },
  { name: "events", label: "Events", idle: "calendar-month-outline", active: "calendar-month" },
  { name: "notifications", label: "Notifications", idle: "bell-outline", active: "bell" },
  { name: "profile", label: "Profile", idle: "account-circle-outline", active: "account-circle" },
];

/** A tab's badge is its screen's `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, idle, active, size = 26 }) => {
        const route = state.routes.find((each) => each.name === name);
        if (!route) return null;
        const selected = route === state.routes[state.index];
        const tone = selected ? "blue" : "text3";
        const badge = descriptors[route.key]?.options.tabBarBadge;
        const open = (): void => {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!selected) navigation.navigate(name);
        };
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={badge ? `${label}, ${badge} unread` : label}
            onPress={open}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon name={selected ? active : idle} size={size} tone={tone} />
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
  tab: { flexGrow: 1, minWidth: 56, alignItems: "center", paddingTop: 5, paddingBottom: 4 },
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
