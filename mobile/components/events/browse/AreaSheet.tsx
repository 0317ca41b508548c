import type { SearchArea } from "@domain/events/filter";
import { requestDeviceLocation } from "@lib/events/deviceLocation";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Menu, MenuRow } from "../../ui/MenuRow";
import { PlaceSheet } from "../PlaceSheet";

interface Props {
  onSelect(area: SearchArea): void;
  onClose(): void;
}

export function AreaSheet({ onSelect, onClose }: Props): ReactElement {
  // The results show a denial or a failure, so the area is selected whatever the outcome.
  const locationRequest = useMutation({
    mutationFn: requestDeviceLocation,
    onSettled: () => onSelect({ kind: "nearby" }),
  });
  const shortcuts = (
    <Menu>
      <MenuRow
        icon="navigation-variant"
        iconTone="blue"
        label="Near me"
        detail="Uses your location only while Events is open"
        disabled={locationRequest.isPending}
        onPress={() => locationRequest.mutate()}
      />
      <MenuRow
        icon="earth"
        iconTone="blue"
        label="Anywhere"
        detail="Everything coming up across the country"
        onPress={() => onSelect({ kind: "nationwide" })}
      />
    </Menu>
  );
  return (
    <PlaceSheet
      title="Where to look"
      shortcuts={shortcuts}
      onSelect={(place) => onSelect({ kind: "place", place })}
      onClose={onClose}
    />
  );
}
