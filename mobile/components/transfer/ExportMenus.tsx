import { filterByState } from "@domain/build-log/partList";
import { countOf } from "@domain/values/numbers";
import { useAction } from "@lib/data/useAction";
import { copyModList, shareCsv } from "@lib/transfer/exportVehicle";
import { useState, type ReactElement } from "react";
import type { LogProps } from "../build-log/RouteEntry";
import { Menu, MenuRow } from "../ui/MenuRow";
import { SectionTitle } from "../ui/SectionTitle";
import { BuildSheetOptions } from "./build-sheet/BuildSheetOptions";

export function ExportMenus({ vehicle, log }: LogProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const copy = useAction(() => copyModList(vehicle, log));
  const share = useAction((table: "parts" | "milestones") => shareCsv(vehicle, log, table));
  const hasInstalledParts = filterByState(log.records, "installed").length > 0;
  const partCount = log.records.length;
  const milestoneCount = log.milestones.length;
  return (
    <>
      <SectionTitle minor title="Show it off" />
      <Menu>
        <MenuRow
          icon="file-document-outline"
          iconTone="blue"
          label="Build sheet"
          detail="A PDF for a buyer, an insurer or the windshield"
          onPress={() => setIsSheetOpen(true)}
        />
        <MenuRow
          icon="content-copy"
          iconTone="blue"
          label="Copy mod list"
          detail={hasInstalledParts ? "Plain text for forums, without costs" : "No parts installed yet"}
          disabled={!hasInstalledParts}
          onPress={() => copy.mutate()}
        />
      </Menu>
      <SectionTitle minor title="Keep a copy" />
      <Menu>
        <MenuRow
          icon="table-large"
          iconTone="blue"
          label="Parts as CSV"
          detail={
            partCount > 0 ? `${countOf(partCount, "part")}, with costs and private notes` : "No parts yet"
          }
          disabled={partCount === 0 || share.isPending}
          onPress={() => share.mutate("parts")}
        />
        <MenuRow
          icon="flag-checkered"
          iconTone="blue"
          label="Milestones as CSV"
          detail={milestoneCount > 0 ? countOf(milestoneCount, "milestone") : "No milestones yet"}
          disabled={milestoneCount === 0 || share.isPending}
          onPress={() => share.mutate("milestones")}
        />
      </Menu>
      {isSheetOpen && <BuildSheetOptions vehicle={vehicle} log={log} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
