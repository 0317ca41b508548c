import { RouteEntry } from "@components/build-log/RouteEntry";
import { BuildSnapshot } from "@components/build-log/timeline/BuildSnapshot";
import { daySchema } from "@domain/values/days";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function BuildDayRoute(): ReactElement {
  const params = useLocalSearchParams<{ day: string }>();
  return (
    <RouteEntry findEntry={() => daySchema.safeParse(params.day).data}>
      {(day, logProps) => <BuildSnapshot {...logProps} day={day} />}
    </RouteEntry>
  );
}
