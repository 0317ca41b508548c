import { PartPage } from "@components/discovery/PartPage";
import { LoadedScreen } from "@components/ui/LoadedScreen";
import { usePart } from "@lib/discovery/part";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

const MISSING = {
  title: "This part isn't available",
  message: "It's no longer in the catalog, or hasn't been verified.",
};

export default function PartRoute(): ReactElement {
  const source = usePart(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedScreen source={source} missing={MISSING}>
      {(part) => <PartPage part={part} />}
    </LoadedScreen>
  );
}
