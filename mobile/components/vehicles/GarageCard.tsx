import type { IconName } from "@constants/icons";
import { CARD_PADDING } from "@constants/layout";
import type { BuildTotals } from "@domain/build-log/totals";
import { formatDollars } from "@domain/values/money";
import { formatCount, nounFor } from "@domain/values/numbers";
import { specLine, vehicleName, type Vehicle } from "@domain/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Scrim } from "../ui/Scrim";
import { Tag } from "../ui/Tag";
import { Tap } from "../ui/Tap";
import { Text } from "../ui/Text";
import { VehicleCover } from "./VehicleCover";

function Count({ icon, count, noun }: { icon: IconName; count: number; noun: string }): ReactElement {
  return (
    <Row gap={4}>
      <Icon name={icon} size={17} tone="text3" />
      <Text variant="detail" tone="text2">
        <Text variant="strong">{formatCount(count)}</Text> {nounFor(count, noun)}
      </Text>
    </Row>
  );
}

export function GarageCard({ vehicle, totals }: { vehicle: Vehicle; totals?: BuildTotals }): ReactElement {
  const specs = specLine(vehicle);
  return (
    <Tap role="link" onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}>
      <Card flush>
        <View style={styles.photo}>
          <VehicleCover vehicle={vehicle} />
          <Scrim kind="card" />
          <Row>{vehicle.previously_owned && <Tag icon="history" label="Previously owned" />}</Row>
          <Column>
            <Text variant="heading" tone="white" numberOfLines={1}>
              {vehicleName(vehicle)}
            </Text>
            <Row>
              <Column grow>
                {specs !== "" && (
                  <Text variant="detailStrong" tone="photoText2" numberOfLines={1}>
                    {specs}
                  </Text>
                )}
              </Column>
              {totals && totals.spent_cents > 0 && (
                <Row gap={4}>
                  <Icon name="lock" size={14} tone="photoMoney" />
                  <Text variant="cardTitle" tone="photoMoney">
                    {formatDollars(totals.spent_cents)}
                  </Text>
                </Row>
              )}
            </Row>
          </Column>
        </View>
        <Row spread wrap gap={4} style={styles.counts}>
          <Count icon="wrench-outline" count={(totals ?? vehicle).part_count} noun="part" />
          <Count icon="flag-outline" count={vehicle.milestone_count} noun="milestone" />
          <Count icon="account-multiple-outline" count={vehicle.follower_count} noun="follower" />
        </Row>
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 356 / 212,
    justifyContent: "space-between",
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  counts: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
});
