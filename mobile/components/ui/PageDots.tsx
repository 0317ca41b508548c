import { TRANSITION_TIMING } from "@constants/motion";
import { themedStyles } from "@context/theme";
import { range } from "es-toolkit";
import type { ReactElement } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Row } from "./Layout";

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 18;

function Dot({ isActive }: { isActive: boolean }): ReactElement {
  const stateStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, TRANSITION_TIMING),
    opacity: withTiming(isActive ? 1 : 0.5, TRANSITION_TIMING),
  }));
  return <Animated.View style={[useStyles().dot, stateStyle]} />;
}

/** The page indicator of a photo carousel. */
export function PageDots({ count, activeIndex }: { count: number; activeIndex: number }): ReactElement {
  return (
    <Row gap={4} style={useStyles().row}>
      {range(count).map((index) => (
        <Dot key={index} isActive={index === activeIndex} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingBottom: 4 },
  dot: { height: DOT_SIZE, borderRadius: DOT_SIZE / 2, backgroundColor: colors.white },
}));
