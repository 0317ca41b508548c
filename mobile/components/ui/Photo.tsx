import { RADIUS } from "@constants/layout";
import { useColors } from "@context/theme";
import type { PhotoSize } from "@domain/media/photos";
import { usePhotoSource } from "@lib/media/photoSource";
import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { square } from "./Layout";
import { Text } from "./Text";

interface Props extends Omit<ImageProps, "source"> {
  url: string;
  size?: PhotoSize;
}

/** A photo from the media store. Without an `accessibilityLabel` it is decoration. */
export function Photo({ url, size = "card", style, ...image }: Props): ReactElement {
  return (
    <Image
      source={usePhotoSource(url, size)}
      recyclingKey={url}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      transition={120}
      style={[{ backgroundColor: useColors().raised }, style]}
      {...image}
    />
  );
}

/** A member's picture, or their initial. */
export function Avatar({
  handle,
  url,
  size = 40,
}: {
  handle: string;
  url: string | null;
  size?: number;
}): ReactElement {
  const backgroundColor = useColors().blueTint;
  return (
    <View aria-hidden style={[square(size, RADIUS.full), { backgroundColor, overflow: "hidden" }]}>
      {url ? (
        <Photo url={url} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="heading"
          tone="blue"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size * 0.56 }}
        >
          {handle.charAt(0).toUpperCase()}
        </Text>
      )}
    </View>
  );
}
