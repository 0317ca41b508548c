import { CARD_GAP, RADIUS } from "@constants/layout";
import { useColors } from "@context/theme";
import { range } from "es-toolkit";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { Card } from "./Card";
import { Column, Row } from "./Layout";

/** Pulses the bones inside it while their content loads. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: CARD_GAP }, pulsing]}>
      {children}
    </Animated.View>
  );
}

export function Bone({
  width = "100%",
  height = 14,
  radius = RADIUS.tag,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}): ReactElement {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().raised }} />;
}

/** In the shape of a card of rows, each with a tile and two lines. */
export function RowsSkeleton({ count = 5 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <Card gap={24}>
        {range(count).map((row) => (
          <Row key={row} gap={12}>
            <Bone width={40} height={40} radius={RADIUS.field} />
            <Column grow gap={8}>
              <Bone width="35%" height={12} />
              <Bone width="80%" />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

/** In the shape of photo cards. */
export function PhotoCardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {range(3).map((card) => (
        <Card key={card} gap={10} style={{ height: 260, justifyContent: "flex-end" }}>
          <Bone width="55%" height={20} />
          <Bone width="35%" />
          <Bone height={32} />
        </Card>
      ))}
    </Skeleton>
  );
}
