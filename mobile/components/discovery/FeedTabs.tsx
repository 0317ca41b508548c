import { GUTTER } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { FeedTab } from "@domain/discovery/feed";
import type { ReactElement } from "react";
import Animated from "react-native-reanimated";
import { Row } from "../ui/Layout";
import { Logo } from "../ui/Logo";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import type { Choice, Option } from "../ui/options";
import { useSlidingIndicator } from "../ui/useSlidingIndicator";

const TABS: Option<FeedTab>[] = [
  { value: "discover", label: "Discover" },
  { value: "following", label: "Following" },
];

export function FeedTabs({ value, onChange }: Pick<Choice<FeedTab>, "value" | "onChange">): ReactElement {
  const styles = useStyles();
  const indicator = useSlidingIndicator(TABS.findIndex((tab) => tab.value === value));
  return (
    <Row gap={16} style={styles.header}>
      <Logo size={34} />
      <Row grow gap={20} role="tablist" aria-label="Feeds">
        {TABS.map((tab, index) => {
          const isSelected = tab.value === value;
          return (
            <Tap
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab}
              onLayout={({ nativeEvent }) => indicator.setItemLayout(index, nativeEvent.layout)}
              onPress={() => onChange(tab.value)}
            >
              <Text variant="heading" tone={isSelected ? "text" : "text3"} numberOfLines={1}>
                {tab.label}
              </Text>
            </Tap>
          );
        })}
        <Animated.View style={[styles.underline, indicator.style]} />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { paddingHorizontal: GUTTER, borderBottomWidth: 1, borderColor: colors.line },
  tab: { minHeight: 54, flexShrink: 1, justifyContent: "center" },
  underline: {
    position: "absolute",
    left: 0,
    bottom: -1,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
