import { getHueTones, type Hue } from "@constants/colors";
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
  const { foreground, background } = getHueTones(hue);
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={14} tone={foreground} />}
      <Text variant="label" tone={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ tag: { minHeight: 22, paddingHorizontal: 7, borderRadius: RADIUS.tag } });
