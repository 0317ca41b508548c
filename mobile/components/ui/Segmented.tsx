import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";
import type { Choice } from "./options";
import { useWellColor } from "./surface";
import { useSlidingIndicator } from "./useSlidingIndicator";

const HEIGHT = 36;

export function Segmented<Value>({ label, options, value, onChange }: Choice<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const indicator = useSlidingIndicator(selectedIndex);
  return (
    <View style={[styles.track, { backgroundColor: useWellColor() }]}>
      <Row role="tablist" aria-label={label} gap={0} align="stretch">
        <Animated.View style={[styles.indicator, styles.selected, indicator.style]} />
        {options.map((option, index) => {
          const isSelected = index === selectedIndex;
          const tone = isSelected ? "white" : "text2";
          return (
            <Tap
              key={option.label}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              drawnSize={HEIGHT}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => indicator.setItemLayout(index, nativeEvent.layout)}
              style={[styles.segment, isSelected && !indicator.isMeasured && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
              <Text variant="strong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { padding: 3, borderRadius: RADIUS.field, borderWidth: 1, borderColor: colors.line },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADIUS.tag,
  },
  indicator: { position: "absolute", top: 0, bottom: 0, left: 0, borderRadius: RADIUS.tag },
  selected: { backgroundColor: colors.accent },
}));
