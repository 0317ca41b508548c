import noPhoto from "@assets/images/no-photo.jpg";
import { RADIUS } from "@constants/layout";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Photo } from "../ui/Photo";

interface Props {
  vehicle: Pick<Vehicle, "photo_urls">;
}

/** The first photo, or a drawing when there is none. It fills its parent unless styled. */
export function VehicleCover({
  vehicle,
  style = StyleSheet.absoluteFill,
}: Props & Pick<ImageProps, "style">): ReactElement {
  const [url] = vehicle.photo_urls;
  return url ? (
    <Photo url={url} style={style} />
  ) : (
    <Image source={noPhoto} accessibilityLabel="" style={style} />
  );
}

export function VehicleThumbnail({ vehicle, size = 44 }: Props & { size?: number }): ReactElement {
  return <VehicleCover vehicle={vehicle} style={{ width: size, height: size, borderRadius: RADIUS.field }} />;
}
