import { GUTTER } from "@constants/layout";
import type { BuildSummary } from "@domain/discovery/build";
import { countOf } from "@domain/values/numbers";
import { modelName, vehicleName } from "@domain/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { VehicleCover } from "../vehicles/VehicleCover";

export const TILE_GAP = 10;

export interface TileOptions {
  /** True on a profile, where every tile has the same owner. */
  hidesOwner?: boolean;
}

function buildCaptions(build: BuildSummary, { hidesOwner }: TileOptions): [title: string, subtitle: string] {
  if (!hidesOwner) return [`${build.make} ${build.model}`, `${build.year} · @${build.owner_handle}`];
  return [vehicleName(build), build.nickname ? modelName(build) : countOf(build.part_count, "part")];
}

interface Props extends TileOptions {
  build: BuildSummary;
  style: StyleProp<ViewStyle>;
}

export function BuildTile({ build, style, ...options }: Props): ReactElement {
  const [title, subtitle] = buildCaptions(build, options);
  return (
    // `push`, because `navigate` from one vehicle to another would reuse the current screen.
    <Tap role="link" style={style} onPress={() => router.push(`/vehicles/${build.id}`)}>
      <Card flush>
        <VehicleCover vehicle={build} style={styles.photo} />
        <Column style={styles.captions}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" tone="text2" numberOfLines={1}>
            {subtitle}
          </Text>
        </Column>
      </Card>
    </Tap>
  );
}

/** A short horizontal list of tiles. It does not recycle, so `builds` must be bounded. */
export function BuildCarousel({
  builds,
  ...options
}: TileOptions & { builds: BuildSummary[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      {builds.map((build) => (
        <BuildTile key={build.id} build={build} style={styles.carouselTile} {...options} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2 },
  captions: { paddingHorizontal: 12, paddingTop: 8, paddingBottom: 10 },
  carousel: { marginHorizontal: -GUTTER, flexGrow: 0 },
  carouselContent: { gap: TILE_GAP, paddingHorizontal: GUTTER },
  carouselTile: { width: 156 },
});
