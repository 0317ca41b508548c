import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tap } from "./Tap";
import { Text } from "./Text";
import type { Choice } from "./options";
import { useWellColor } from "./surface";

const HEIGHT = 36;

export function Segmented<Value>({ label, options, value, onChange }: Choice<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="tablist"
      aria-label={label}
      gap={0}
      style={[styles.track, { backgroundColor: useWellColor() }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? "white" : "text2";
        return (
          <Tap
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            drawnSize={HEIGHT}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Text variant="strong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </Row>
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
  selected: { backgroundColor: colors.accent },
}));
