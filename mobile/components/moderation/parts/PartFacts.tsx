import { CATEGORY_STYLES } from "@constants/categories";
import { RADIUS } from "@constants/layout";
import { themedStyles } from "@context/theme";
import type { Part } from "@domain/catalog/part";
import { useAction } from "@lib/data/useAction";
import { openURL } from "expo-linking";
import type { ReactElement, ReactNode } from "react";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";
import { Text } from "../../ui/Text";

function FactRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap={16}>
      <Text variant="detail" tone="text2">
        {label}
      </Text>
      <Row grow style={useStyles().value}>
        {children ?? (
          <Text variant="detail" tone="text3">
            Not given
          </Text>
        )}
      </Row>
    </Row>
  );
}

/** Shows the host name, so that the moderator knows where an untrusted link leads before opening it. */
function ProductLink({ url }: { url: string }): ReactElement {
  const openLink = useAction(() => openURL(url));
  return (
    <Tap role="link" drawnSize={18} style={useStyles().link} onPress={() => openLink.mutate()}>
      <Text variant="detailStrong" tone="blue" numberOfLines={1} ellipsizeMode="head">
        {new URL(url).hostname.replace(/^www\./, "")}
      </Text>
      <Icon name="open-in-new" size={14} tone="blue" />
    </Tap>
  );
}

export function PartFacts({ part }: { part: Part }): ReactElement {
  return (
    <Column gap={6} style={useStyles().panel}>
      <FactRow label="Category">
        <Text variant="detailStrong">{CATEGORY_STYLES[part.category].label}</Text>
      </FactRow>
      <FactRow label="Part number">
        {part.part_number && (
          <Text selectable variant="detailStrong">
            {part.part_number}
          </Text>
        )}
      </FactRow>
      <FactRow label="Product link">{part.url && <ProductLink url={part.url} />}</FactRow>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colors.canvas,
  },
  value: { justifyContent: "flex-end" },
  link: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 4 },
}));
