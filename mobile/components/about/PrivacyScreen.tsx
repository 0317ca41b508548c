import { PRIVACY_SECTIONS } from "@constants/privacy";
import { getServices } from "@context/services";
import type { ReactElement } from "react";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Menu } from "../ui/MenuRow";
import { ScrollScreen } from "../ui/ScrollScreen";
import { Text } from "../ui/Text";
import { ContactMenuRow } from "./ContactMenuRow";

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen title="Privacy">
      <Text variant="lead" tone="text2">
        {`${getServices().operator.name} runs Wrenchfolio. The app has no ads and no analytics. Here is what it keeps and who sees it.`}
      </Text>
      {PRIVACY_SECTIONS.map(({ icon, title, paragraphs }) => (
        <Card key={title} gap={8}>
          <Row gap={10}>
            <Icon name={icon} size={24} tone="blue" />
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="text2">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <Menu>
        <ContactMenuRow />
      </Menu>
    </ScrollScreen>
  );
}
