import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

/** `fraction` is the completed share of the task that `label` names, from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  const fillWidth = useAnimatedStyle(() => ({ width: withTiming<`${number}%`>(`${percent}%`) }));
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={6}
    >
      <Row spread>
        <Text variant="detailStrong" tone="text2">
          {label}
        </Text>
        <Text variant="detail" tone="text3">
          {percent}%
        </Text>
      </Row>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillWidth]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
