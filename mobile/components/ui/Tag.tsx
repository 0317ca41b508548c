import { tonesOf, type Hue } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { RADIUS } from "@constants/layout";
import { useColors } from "@context/theme";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function Tag({
  label,
  icon,
  hue = "neutral",
}: {
  label: string;
  icon?: IconName;
  hue?: Hue;
}): ReactElement {
  const { ink, fill } = tonesOf(hue);
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant="label" tone={ink} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ tag: { minHeight: 22, paddingHorizontal: 7, borderRadius: RADIUS.tag } });
