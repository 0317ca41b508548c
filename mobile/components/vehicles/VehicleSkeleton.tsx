import { RADIUS } from "@constants/layout";
import type { ReactElement } from "react";
import { Bone, Skeleton } from "../ui/Skeleton";

export function VehicleSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Bone height={200} radius={RADIUS.card} />
      <Bone width="55%" height={32} />
      <Bone width="70%" />
      <Bone height={66} radius={RADIUS.card} />
      <Bone height={44} radius={RADIUS.field} />
      <Bone height={180} radius={RADIUS.card} />
    </Skeleton>
  );
}
