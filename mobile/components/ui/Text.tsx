import type { Tone } from "@constants/colors";
import { TYPE, type TypeVariant } from "@constants/typography";
import { useColors } from "@context/theme";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

const TITLES: TypeVariant[] = ["display", "title", "heading"];

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = "body", tone = "text", centered, style, ...props }: Props): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      // Titles are large already, and at full scale would leave no room for what they name.
      maxFontSizeMultiplier={TITLES.includes(variant) ? 1.3 : 2}
      style={[
        TYPE[variant],
        { color, flexShrink: 1 },
        centered && { textAlign: "center" },
        // With a fixed lineHeight, iOS can shrink such text to its minimum size (facebook/react-native#52642).
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...props}
    />
  );
}
