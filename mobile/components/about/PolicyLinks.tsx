import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../ui/Layout";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";

const LINK_HEIGHT = 28;

const LINKS = [
  { label: "Community guidelines", route: "/about/guidelines" },
  { label: "Privacy", route: "/about/privacy" },
];

/** Small links to the policies, for the screens before an account has a profile. */
export function PolicyLinks(): ReactElement {
  return (
    <Row wrap gap={20} style={styles.row}>
      {LINKS.map(({ label, route }) => (
        <Tap
          key={route}
          role="link"
          drawnSize={LINK_HEIGHT}
          style={styles.link}
          onPress={() => router.navigate(route)}
        >
          <Text variant="detailStrong" tone="text2" style={styles.label}>
            {label}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", rowGap: 0 },
  link: { minHeight: LINK_HEIGHT, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
