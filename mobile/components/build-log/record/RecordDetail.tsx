import { RECORD_STATE_STYLES } from "@constants/recordStates";
import { getNextSteps } from "@domain/build-log/lifecycle";
import { formatPartTitle } from "@domain/build-log/partList";
import type { PartRecord } from "@domain/build-log/record";
import { modelName, vehicleName } from "@domain/vehicles/vehicle";
import { useBuildLog, useIsOwner } from "@lib/build-log/log";
import { deleteRecord } from "@lib/build-log/records";
import { toastDone } from "@utils/toast";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ConfirmButton } from "../../ui/ConfirmSheet";
import { ConnectionBanner, Notice } from "../../ui/Notice";
import { ScrollScreen } from "../../ui/ScrollScreen";
import { SectionTitle } from "../../ui/SectionTitle";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { useExit } from "../../ui/form/useExit";
import { PartHeading } from "../PartHeading";
import { PhotoMosaic } from "../PhotoMosaic";
import type { LogProps } from "../RouteEntry";
import { CatalogMenu } from "./CatalogMenu";
import { CostCard } from "./CostCard";
import { HistoryCard } from "./HistoryCard";
import { StepButtons } from "./StepButtons";

function DeleteRecordButton({ record }: { record: PartRecord }): ReactElement {
  const exit = useExit(false);
  const alternative =
    record.state === "installed" ? " If it only came off the vehicle, mark it removed instead." : "";
  const question = {
    title: "Delete this part?",
    message: `Its history, cost, photos and receipt go with it, for good.${alternative}`,
    confirmLabel: "Delete for good",
    async onConfirm(): Promise<void> {
      await deleteRecord(record);
      exit.leave();
      toastDone("Part deleted");
    },
  };
  return <ConfirmButton icon="trash-can-outline" label="Delete part" question={question} />;
}

/** The page of one part on one vehicle. */
export function RecordDetail({ vehicle, log, record }: LogProps & { record: PartRecord }): ReactElement {
  const isOwner = useIsOwner(vehicle);
  const source = useBuildLog(vehicle);
  const cost = log.costs[record.id];
  const openForm = (): void => router.navigate(`/vehicles/${vehicle.id}/parts/${record.id}/edit`);
  return (
    <ScrollScreen
      title={vehicleName(vehicle)}
      subtitle={vehicle.nickname === null ? undefined : modelName(vehicle)}
      action={isOwner && <IconButton icon="pencil" label="Edit part" onPress={openForm} />}
      footer={isOwner && getNextSteps(record).length > 0 && <StepButtons record={record} />}
    >
      <ConnectionBanner source={source} />
      <Card>
        <PartHeading part={record}>
          <Tag {...RECORD_STATE_STYLES[record.state]} />
          {record.quantity > 1 && <Tag label={`× ${record.quantity}`} />}
        </PartHeading>
      </Card>
      {record.status === "pending" && (
        <Notice
          hue="amber"
          icon="clock-outline"
          message="Visitors will see this part once a moderator verifies it."
        />
      )}
      {record.reject_reason !== null && (
        <Notice hue="red" icon="alert-circle-outline" message={record.reject_reason} />
      )}
      <PhotoMosaic urls={record.photo_urls} caption={formatPartTitle(record)} />
      {record.notes !== null && (
        <Card gap={6}>
          <SectionTitle minor title="Notes" />
          <Text selectable>{record.notes}</Text>
        </Card>
      )}
      <HistoryCard record={record} isOwner={isOwner} />
      {cost && <CostCard record={record} cost={cost} />}
      {isOwner && record.photo_urls.length === 0 && !cost?.receipt_url && (
        <Button
          kind="tinted"
          size="small"
          icon="camera-plus-outline"
          label="Add photos or a receipt"
          onPress={openForm}
        />
      )}
      <CatalogMenu record={record} isOwner={isOwner} />
      {isOwner && <DeleteRecordButton record={record} />}
    </ScrollScreen>
  );
}
