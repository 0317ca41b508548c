import { CATEGORY_STYLES } from "@constants/categories";
import { getHueTones, type Hue } from "@constants/colors";
import type { IconName } from "@constants/icons";
import { CARD_PADDING } from "@constants/layout";
import { MILESTONE_STYLES } from "@constants/milestones";
import { splitFitment } from "@domain/catalog/fitment";
import type { BuildSummary } from "@domain/discovery/build";
import type { Activity } from "@domain/vehicles/vehicle";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Age } from "../ui/Age";
import { IconTile } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

interface ActivityDescription {
  icon: IconName;
  hue: Hue;
  label: string;
  title: string;
  fitment?: string;
}

export function describeActivity(activity: Activity | null): ActivityDescription {
  if (!activity)
    return { icon: "garage-variant", hue: "green", label: "New build", title: "Rolled into the garage" };
  if (activity.kind === "part") {
    const { product, fitment } = splitFitment(activity.name);
    const label = compact(["New part", activity.brand]).join(" · ");
    return { icon: CATEGORY_STYLES[activity.category].icon, hue: "blue", label, title: product, fitment };
  }
  const { icon, hue, label } = MILESTONE_STYLES[activity.type];
  return {
    icon,
    hue,
    label: activity.type === "other" ? "Milestone" : `${label} milestone`,
    title: activity.title,
  };
}

/** A build's latest part or milestone. */
export function ActivityRow({ build }: { build: BuildSummary }): ReactElement {
  const { icon, hue, label, title, fitment } = describeActivity(build.activity);
  return (
    <Row gap={10} style={styles.row}>
      <IconTile name={icon} hue={hue} size={36} />
      <Column grow>
        <Row spread>
          <Text variant="label" tone={getHueTones(hue).foreground} numberOfLines={1}>
            {label}
          </Text>
          <Age instant={build.activity_at} />
        </Row>
        <Text variant="strong" numberOfLines={1}>
          {title}
          {fitment ? <Text tone="text2"> {fitment}</Text> : null}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 } });
