import { useGarage } from "@lib/vehicles/garage";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Menu, MenuRow } from "../ui/MenuRow";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";

export const FOLLOW_PROMPT = "Follow builds to fill your feed";

/** Precedes the popular builds shown to a user who follows nothing. */
export function SuggestionsPrompt(): ReactElement {
  return (
    <>
      <Card>
        <Row gap={12}>
          <IconTile name="car-multiple" size={44} round />
          <Column grow gap={2}>
            <Text role="heading" variant="cardTitle">
              {FOLLOW_PROMPT}
            </Text>
            <Text variant="detail" tone="text2">
              Their new parts and milestones land here.
            </Text>
          </Column>
        </Row>
      </Card>
      <SectionTitle minor title="Popular builds" />
    </>
  );
}

/** Renders only while the user's garage is empty. */
export function FirstVehiclePrompt(): ReactElement | null {
  if (useGarage().data?.length !== 0) return null;
  return (
    <Menu>
      <MenuRow
        icon="garage-variant"
        iconTone="blue"
        label="Start your own build"
        detail="All it takes is a year, make and model"
        onPress={() => router.navigate("/vehicles/new")}
      />
    </Menu>
  );
}
