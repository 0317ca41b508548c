import glyphMap from "@assets/icons/glyphMap.json";
import iconFont from "@assets/icons/icons.ttf";
import { getHueTones, type Hue, type Tone } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { RADIUS } from "@constants/layout";
import { useColors } from "@context/theme";
import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";
import { View } from "react-native";
import { square } from "./Layout";

const Glyph = createIconSet(glyphMap, "wrenchfolio-icons", iconFont);

export const ICON_FONT_FILES = Glyph.font;

export function Icon({
  name,
  size = 20,
  tone = "text2",
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={useColors()[tone]} />;
}

interface TileProps {
  name: IconName;
  hue?: Hue;
  size?: number;
  round?: boolean;
}

/** An icon on its hue's tint. */
export function IconTile({ name, hue = "blue", size = 40, round }: TileProps): ReactElement {
  const { foreground, background } = getHueTones(hue);
  return (
    <View
      style={[square(size, round ? RADIUS.full : RADIUS.field), { backgroundColor: useColors()[background] }]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} tone={foreground} />
    </View>
  );
}
