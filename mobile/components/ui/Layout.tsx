import type { Space } from "@constants/layout";
import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the space that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle["alignItems"];
}

export function Column({ gap, grow, align, style, ...props }: Props): ReactElement {
  return <View style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends Props {
  /** Pushes the children to both ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 8, align = "center", spread, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        { flexDirection: "row" },
        spread && { justifyContent: "space-between" },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
      {...props}
    />
  );
}

/** A square that centres its content. */
export function square(size: number, borderRadius: number): ViewStyle {
  return { width: size, height: size, borderRadius, alignItems: "center", justifyContent: "center" };
}
