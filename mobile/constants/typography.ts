import type { TextStyle } from "react-native";

export const FONTS = {
  regular: "Barlow-Regular",
  semibold: "Barlow-SemiBold",
  heavy: "Barlow-ExtraBold",
} as const;

function createTextStyle(
  weight: keyof typeof FONTS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: FONTS[weight], fontSize, lineHeight, letterSpacing };
}

export const TYPE = {
  display: createTextStyle("heavy", 40, 42, -0.5),
  title: createTextStyle("heavy", 32, 39, -0.4),
  heading: createTextStyle("heavy", 22, 27),
  cardTitle: createTextStyle("heavy", 18, 22),
  button: createTextStyle("semibold", 17, 22),
  lead: createTextStyle("regular", 17, 24),
  strong: createTextStyle("semibold", 15, 20),
  body: createTextStyle("regular", 15, 21),
  detailStrong: createTextStyle("semibold", 13, 18),
  detail: createTextStyle("regular", 13, 18),
  label: createTextStyle("semibold", 12, 16),
  overline: { ...createTextStyle("semibold", 12, 16, 1), textTransform: "uppercase" },
  micro: createTextStyle("semibold", 11, 14),
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
