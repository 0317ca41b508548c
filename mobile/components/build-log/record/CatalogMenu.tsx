import type { PartRecord } from "@domain/build-log/record";
import { convertToOneOff } from "@lib/build-log/records";
import { useAction } from "@lib/data/useAction";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Menu, MenuRow } from "../../ui/MenuRow";

/** The actions that connect `record` to the catalog, which depend on its status. */
export function CatalogMenu({
  record,
  isOwner,
}: {
  record: PartRecord;
  isOwner: boolean;
}): ReactElement | null {
  const conversion = useAction(() => convertToOneOff(record));
  const { id, vehicle_id, part_id, status } = record;

  if (status === "verified") {
    return (
      <Menu>
        <MenuRow
          icon="book-open-page-variant-outline"
          label="About this part"
          detail="Details, and the builds that run it"
          onPress={() => router.navigate(`/parts/${part_id}`)}
        />
      </Menu>
    );
  }
  if (!isOwner) return null;

  return (
    <Menu>
      <MenuRow
        icon="link-variant"
        label="Match to a catalog part"
        detail="Keeps its dates, cost and photos"
        onPress={() => router.navigate(`/vehicles/${vehicle_id}/parts/add?match=${id}`)}
      />
      <MenuRow
        icon="send-outline"
        label={status === "one_off" ? "Submit to the catalog" : "Correct and send again"}
        detail="Once verified, anyone can add it"
        onPress={() => router.navigate(`/vehicles/${vehicle_id}/parts/custom?record=${id}`)}
      />
      {status === "rejected" && (
        <MenuRow
          icon="hammer-wrench"
          label="Keep as a one-off"
          detail="Visitors see it, and it stays out of the catalog"
          disabled={conversion.isPending}
          onPress={() => conversion.mutate()}
        />
      )}
    </Menu>
  );
}
