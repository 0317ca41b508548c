import { GUTTER } from "@constants/layout";
import { useMe } from "@context/session";
import { buildProfileStats } from "@domain/discovery/profileStats";
import { formatCount } from "@domain/values/numbers";
import type { Vehicle } from "@domain/vehicles/vehicle";
import type { Loadable } from "@lib/data/loadable";
import { useFollowCount } from "@lib/discovery/follows";
import { useGarage } from "@lib/vehicles/garage";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { BuildCarousel } from "../discovery/BuildTile";
import { Button } from "../ui/Button";
import { ErrorState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { ConnectionBanner, Notice } from "../ui/Notice";
import { SectionTitle } from "../ui/SectionTitle";
import { RowsSkeleton } from "../ui/Skeleton";
import { ProfileHeader } from "./ProfileHeader";
import { ProfileScreen } from "./ProfileScreen";

const MAX_PREVIEW_VEHICLES = 8;

function VehiclesPreview({ garage }: { garage: Loadable<Vehicle[]> }): ReactElement {
  if (!useMe().garage_public) {
    const action = { label: "Change", onPress: () => router.navigate("/garage") };
    return (
      <Notice
        hue="neutral"
        icon="lock-outline"
        message="Your garage is private, so others see none."
        action={action}
      />
    );
  }
  if (!garage.data) {
    return garage.error ? (
      <ErrorState error={garage.error} onRetry={() => garage.refetch()} />
    ) : (
      <RowsSkeleton count={2} />
    );
  }
  if (garage.data.length === 0) {
    const action = { label: "Add one", onPress: () => router.navigate("/vehicles/new") };
    return <Notice hue="blue" icon="garage-variant" message="No vehicles yet." action={action} />;
  }
  return <BuildCarousel hidesOwner builds={garage.data.slice(0, MAX_PREVIEW_VEHICLES)} />;
}

/** The Profile tab. It previews the vehicles, so that `menu` stays within reach however large the garage is. */
export function OwnProfile({ menu }: { menu: ReactNode }): ReactElement {
  const me = useMe();
  const garage = useGarage();
  const followCount = useFollowCount().data;
  const publicVehicles = me.garage_public ? garage.data : [];
  const followingStat = {
    label: "Following",
    value: followCount === undefined ? "–" : formatCount(followCount),
  };
  const stats = garage.data ? [...buildProfileStats(garage.data), followingStat] : [];

  return (
    <ProfileScreen profile={me}>
      {(onScroll) => (
        <ScrollView onScroll={onScroll} scrollEventThrottle={16} contentContainerStyle={styles.content}>
          <ProfileHeader profile={me} builds={publicVehicles} stats={stats} />
          <ConnectionBanner source={garage} />
          <Column gap={10}>
            <SectionTitle title="Public vehicles">
              {Boolean(publicVehicles?.length) && (
                <Button
                  kind="link"
                  size="inline"
                  label="See all"
                  onPress={() => router.navigate(`/users/${me.handle}`)}
                />
              )}
            </SectionTitle>
            <VehiclesPreview garage={garage} />
          </Column>
          {menu}
        </ScrollView>
      )}
    </ProfileScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 16, paddingHorizontal: GUTTER, paddingBottom: 24 } });
