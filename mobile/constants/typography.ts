import type { TextStyle } from "react-native";

export const FONTS = {
  regular: "Barlow-Regular",
  semibold: "Barlow-SemiBold",
  heavy: "Barlow-ExtraBold",
} as const;

function face(
  weight: keyof typeof FONTS,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: FONTS[weight], fontSize, lineHeight, letterSpacing };
}

export const TYPE = {
  display: face("heavy", 40, 42, -0.5),
  title: face("heavy", 32, 39, -0.4),
  heading: face("heavy", 22, 27),
  cardTitle: face("heavy", 18, 22),
  button: face("semibold", 17, 22),
  lead: face("regular", 17, 24),
  strong: face("semibold", 15, 20),
  body: face("regular", 15, 21),
  detailStrong: face("semibold", 13, 18),
  detail: face("regular", 13, 18),
  label: face("semibold", 12, 16),
  overline: { ...face("semibold", 12, 16, 1), textTransform: "uppercase" },
  micro: face("semibold", 11, 14),
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
