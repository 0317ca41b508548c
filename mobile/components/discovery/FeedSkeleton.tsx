import { CARD_PADDING, RADIUS } from "@constants/layout";
import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Bone, Skeleton } from "../ui/Skeleton";
import { FEED_PHOTO_ASPECT_RATIO } from "./FeedCard";

export function FeedSkeleton(): ReactElement {
  return (
    <Skeleton>
      {range(3).map((index) => (
        <Card flush key={index}>
          <Row align="flex-end" style={styles.photo}>
            <Column grow gap={8}>
              <Bone width="80%" height={18} />
              <Bone width="55%" height={12} />
            </Column>
            <Bone width={88} height={36} radius={RADIUS.full} />
          </Row>
          <Row gap={10} style={styles.activity}>
            <Bone width={36} height={36} radius={RADIUS.field} />
            <Column grow gap={8}>
              <Bone width="35%" height={10} />
              <Bone width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: FEED_PHOTO_ASPECT_RATIO, padding: CARD_PADDING },
  activity: { paddingHorizontal: CARD_PADDING, paddingVertical: 11 },
});
