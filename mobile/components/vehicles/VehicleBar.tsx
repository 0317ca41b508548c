import { GUTTER } from "@constants/layout";
import { themedStyles } from "@context/theme";
import { specLine, vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { useIsOwner } from "@lib/build-log/log";
import { goBack } from "@utils/navigation";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SafetyButton } from "../safety/SafetyButton";
import { IconButton } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { LightStatusBar } from "../ui/LightStatusBar";
import { ShareButton } from "../ui/ShareButton";
import { Text } from "../ui/Text";
import { VehicleThumbnail } from "./VehicleCover";

/** Excludes the status bar and `children`. */
export const VEHICLE_BAR_HEIGHT = 64;

interface Props {
  vehicle: Vehicle;
  /** True once the hero has scrolled away. The bar then shows the vehicle's name. */
  isSolid: boolean;
  children?: ReactNode;
}

/** The buttons that float over a vehicle's page. */
export function VehicleBar({ vehicle, isSolid, children }: Props): ReactElement {
  const styles = useStyles();
  const isOwner = useIsOwner(vehicle);
  const kind = isSolid ? "secondary" : "onPhoto";
  const route = `/vehicles/${vehicle.id}`;
  const specs = specLine(vehicle);
  return (
    <View
      style={[
        styles.bar,
        isSolid ? styles.opaque : styles.passThrough,
        { paddingTop: useSafeAreaInsets().top },
      ]}
    >
      {!isSolid && <LightStatusBar />}
      <Row style={[styles.buttons, styles.passThrough]}>
        <IconButton kind={kind} icon="chevron-left" label="Back" onPress={goBack} />
        <Row grow gap={10} style={styles.passThrough}>
          {isSolid && (
            <>
              <VehicleThumbnail vehicle={vehicle} size={40} />
              <Column grow>
                <Text variant="cardTitle" numberOfLines={1}>
                  {vehicleName(vehicle)}
                </Text>
                {specs !== "" && (
                  <Text variant="detail" tone="text2" numberOfLines={1}>
                    {specs}
                  </Text>
                )}
              </Column>
            </>
          )}
        </Row>

        {!(isSolid && isOwner) && <ShareButton kind={kind} title={vehicleName(vehicle)} route={route} />}
        {isOwner && !isSolid && (
          <IconButton
            kind={kind}
            icon="file-swap-outline"
            label="Import, export and print"
            onPress={() => router.navigate(`${route}/transfer`)}
          />
        )}
        {isOwner && (
          <IconButton
            kind={kind}
            icon="pencil"
            label="Edit vehicle"
            onPress={() => router.navigate(`${route}/edit`)}
          />
        )}
        <SafetyButton
          kind={kind}
          title={vehicleName(vehicle)}
          target={{ type: "vehicle", id: vehicle.id }}
          owner={{ id: vehicle.owner_id, handle: vehicle.owner_handle }}
        />
      </Row>
      {children && <View style={styles.pinned}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { position: "absolute", top: 0, left: 0, right: 0, paddingHorizontal: GUTTER },
  opaque: { backgroundColor: colors.canvas },
  passThrough: { pointerEvents: "box-none" },
  buttons: { minHeight: VEHICLE_BAR_HEIGHT },
  pinned: { paddingBottom: 8 },
}));
