import { RADIUS } from "@constants/layout";
import type { BuildSummary } from "@domain/discovery/build";
import type { Paged } from "@lib/data/loadable";
import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, type ScrollViewProps } from "react-native";
import { Column, Row } from "../ui/Layout";
import { List } from "../ui/List";
import { Bone, Skeleton } from "../ui/Skeleton";
import { BuildTile, TILE_GAP, type TileOptions } from "./BuildTile";

const COLUMN_COUNT = 2;

function GridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row gap={TILE_GAP}>
        {range(COLUMN_COUNT).map((index) => (
          <Column grow key={index}>
            <Bone height={172} radius={RADIUS.card} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

interface Props extends TileOptions, Pick<ScrollViewProps, "onScroll"> {
  source: Paged<BuildSummary>;
  header: ReactElement;
  empty: ReactElement;
}

/** A paged list of builds in two columns. */
export function BuildGrid({ hidesOwner, ...list }: Props): ReactElement {
  return (
    <List
      {...list}
      numColumns={COLUMN_COUNT}
      gap={TILE_GAP}
      skeleton={<GridSkeleton />}
      renderItem={(build, _, index) => (
        <BuildTile
          build={build}
          hidesOwner={hidesOwner}
          style={index % COLUMN_COUNT === 0 ? styles.left : styles.right}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  left: { marginRight: TILE_GAP / 2 },
  right: { marginLeft: TILE_GAP / 2 },
});
