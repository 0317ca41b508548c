import { getServices } from "@context/services";
import { buildVehicleSlug } from "@domain/transfer/export/fileNames";
import { today } from "@domain/values/days";
import { useOnline } from "@lib/data/connection";
import { describeProblem } from "@lib/data/problems";
import { loadPrintAssets } from "@lib/transfer/printAssets";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import type { LogProps } from "../../build-log/RouteEntry";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Layout";
import { Menu, SwitchRow } from "../../ui/MenuRow";
import { Problem } from "../../ui/Notice";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { renderBuildSheet } from "./renderBuildSheet";

export function BuildSheetOptions({ vehicle, log, onClose }: LogProps & { onClose(): void }): ReactElement {
  const isOnline = useOnline();
  const [includePhoto, setIncludePhoto] = useState(true);
  const [includeTimeline, setIncludeTimeline] = useState(true);
  const [includeCosts, setIncludeCosts] = useState(false);
  const [photoUrl] = vehicle.photo_urls;

  const output = useMutation({
    async mutationFn(destination: "printer" | "pdf") {
      const assets = await loadPrintAssets(includePhoto && isOnline ? photoUrl : undefined);
      const html = renderBuildSheet({
        vehicle,
        log,
        assets,
        printedOn: today(),
        includeCosts,
        includeTimeline,
      });
      const { printer } = getServices();
      return destination === "pdf"
        ? printer.sharePdf(html, `${buildVehicleSlug(vehicle)}-build-sheet.pdf`)
        : printer.printHtml(html);
    },
  });
  const pendingDestination = output.isPending ? output.variables : null;

  const footer = (
    <>
      <Problem message={output.error && describeProblem(output.error)} />
      <Row gap={10}>
        <Button
          grow
          kind="secondary"
          icon="printer-outline"
          label="Print"
          busy={pendingDestination === "printer"}
          disabled={output.isPending}
          onPress={() => output.mutate("printer")}
        />
        <Button
          grow
          icon="export-variant"
          label="Share PDF"
          busy={pendingDestination === "pdf"}
          disabled={output.isPending}
          onPress={() => output.mutate("pdf")}
        />
      </Row>
    </>
  );
  return (
    <Sheet title="Build sheet" footer={footer} onClose={onClose}>
      <Text tone="text2">
        The specs and every installed part by category. Private notes and receipts are never on it.
      </Text>
      <Menu>
        {photoUrl !== undefined && (
          <SwitchRow
            icon="image-outline"
            label="Cover photo"
            detail={isOnline ? undefined : "Not available offline"}
            value={includePhoto && isOnline}
            disabled={!isOnline}
            onChange={setIncludePhoto}
          />
        )}
        {log.milestones.length > 0 && (
          <SwitchRow
            icon="flag-checkered"
            label="Timeline"
            value={includeTimeline}
            onChange={setIncludeTimeline}
          />
        )}
        <SwitchRow
          icon={includeCosts ? "lock-open-variant-outline" : "lock"}
          label="Costs"
          detail="Anyone who sees the sheet will see them"
          value={includeCosts}
          onChange={setIncludeCosts}
        />
      </Menu>
    </Sheet>
  );
}
