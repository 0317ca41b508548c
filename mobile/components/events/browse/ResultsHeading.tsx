import type { ListedEvent } from "@domain/events/calls";
import type { SearchArea } from "@domain/events/filter";
import { countOf } from "@domain/values/numbers";
import type { Paged } from "@lib/data/loadable";
import type { ReactElement } from "react";
import { Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { HostButton } from "./HostButton";

function formatResultCount({ data, loadMore }: Paged<ListedEvent>): string {
  if (!data) return "Events";
  return loadMore ? `${data.length}+ events` : countOf(data.length, "event");
}

function formatArea(area: SearchArea): string {
  if (area.kind === "nationwide") return "nationwide";
  return `near ${area.kind === "place" ? area.place.name : "you"}`;
}

export function ResultsHeading({
  results,
  area,
}: {
  results: Paged<ListedEvent>;
  area: SearchArea;
}): ReactElement {
  return (
    <Row spread>
      <Text role="heading" variant="cardTitle" numberOfLines={1}>
        {formatResultCount(results)} {formatArea(area)}
      </Text>
      <HostButton kind="link" size="inline" />
    </Row>
  );
}
