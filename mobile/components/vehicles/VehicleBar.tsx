import { GUTTER } from "@constants/layout";
import { useMe } from "@context/session";
import { themedStyles } from "@context/theme";
import { specLine, vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { goBack } from "@utils/navigation";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { LightStatusBar } from "../ui/LightStatusBar";
import { ShareButton } from "../ui/ShareButton";
import { Text } from "../ui/Text";
import { VehicleThumbnail } from "./VehicleCover";

/** Its height below the status bar, without children. */
export const VEHICLE_BAR_HEIGHT = 64;

interface Props {
  vehicle: Vehicle;
  /** Once the hero has scrolled away, the bar names the vehicle itself. */
  solid: boolean;
  children?: ReactNode;
}

/** The buttons that float over a vehicle's page. */
export function VehicleBar({ vehicle, solid, children }: Props): ReactElement {
  const styles = useStyles();
  const own = useMe().id === vehicle.owner_id;
  const kind = solid ? "secondary" : "onPhoto";
  const route = `/vehicles/${vehicle.id}`;
  const specs = specLine(vehicle);
  return (
    <View style={[styles.bar, solid ? styles.solid : styles.clear, { paddingTop: useSafeAreaInsets().top }]}>
      {!solid && <LightStatusBar />}
      <Row style={[styles.buttons, styles.clear]}>
        <IconButton kind={kind} icon="chevron-left" label="Back" onPress={goBack} />
        <Row grow gap={10} style={styles.clear}>
          {solid && (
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
        <ShareButton kind={kind} title={vehicleName(vehicle)} route={route} />
        {own && (
          <IconButton
            kind={kind}
            icon="pencil"
            label="Edit vehicle"
            onPress={() => router.navigate(`${route}/edit`)}
          />
        )}
      </Row>
      {children && <View style={styles.pinned}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { position: "absolute", top: 0, left: 0, right: 0, paddingHorizontal: GUTTER },
  solid: { backgroundColor: colors.canvas },
  clear: { pointerEvents: "box-none" },
  buttons: { minHeight: VEHICLE_BAR_HEIGHT },
  pinned: { paddingBottom: 8 },
}));
