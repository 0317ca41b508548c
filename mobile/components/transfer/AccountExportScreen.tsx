import { countOf } from "@domain/values/numbers";
import { describeProblem } from "@lib/data/problems";
import type { ExportSummary } from "@lib/transfer/exportAccount";
import { useAccountExport } from "@lib/transfer/useAccountExport";
import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { IconList, type IconListItem } from "../ui/IconList";
import { Notice, Problem } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { ScrollScreen } from "../ui/ScrollScreen";
import { Text } from "../ui/Text";

const CONTENTS: IconListItem[] = [
  { icon: "garage-variant", title: "Every vehicle", detail: "Parts and milestones, as CSV and JSON" },
  { icon: "image-multiple-outline", title: "Photos and receipts", detail: "At the largest size we keep" },
  { icon: "account-circle-outline", title: "Your activity", detail: "Profile, follows, comments and events" },
];

function SummaryNotice({ summary }: { summary: ExportSummary }): ReactElement {
  const { vehicleCount, photoCount, missingPaths } = summary;
  const message = `Exported ${countOf(vehicleCount, "vehicle")} and ${countOf(photoCount, "photo")}.`;
  if (missingPaths.length === 0) return <Notice hue="green" icon="check-circle" message={message} />;
  const missing = `${countOf(missingPaths.length, "photo")} couldn't be found. See missing-photos.txt.`;
  return <Notice hue="amber" icon="alert-circle-outline" message={`${message} ${missing}`} />;
}

export function AccountExportScreen(): ReactElement {
  const { isRunning, progress, summary, error, start, cancel } = useAccountExport();
  const footer = isRunning ? (
    <>
      <ProgressBar label="Packing your garage. Keep the app open." fraction={progress} />
      <Button kind="secondary" label="Cancel" onPress={cancel} />
    </>
  ) : (
    <>
      <Problem message={error && describeProblem(error)} />
      {summary && <SummaryNotice summary={summary} />}
      <Button icon="folder-zip-outline" label="Export as ZIP" onPress={start} />
    </>
  );
  return (
    <ScrollScreen title="Export your data" footer={footer}>
      <Text variant="lead" tone="text2">
        Your build history is yours. Take all of it as one file, whenever you like.
      </Text>
      <IconList items={CONTENTS} />
      <Notice
        hue="neutral"
        icon="lock"
        message="It includes your costs, receipts and private notes, so keep it somewhere safe."
      />
    </ScrollScreen>
  );
}
