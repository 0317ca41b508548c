import type { PartRecord } from "@domain/build-log/record";
import type { SearchContext } from "@domain/catalog/partForm";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { usePartDraft } from "@lib/catalog/partDraft";
import type { ReactElement } from "react";
import { LoadedScreen } from "../../ui/LoadedScreen";
import { CustomPartForm } from "./CustomPartForm";

const MISSING_PART = { title: "This part isn't available", message: "It may have been deleted." };

interface Props {
  vehicle: Vehicle;
  search: SearchContext;
  record?: PartRecord;
}

/** Loads the initial values, then shows the form. */
export function CustomPartScreen({ vehicle, search, record }: Props): ReactElement {
  return (
    <LoadedScreen source={usePartDraft(search, record)} missing={MISSING_PART}>
      {(details) => <CustomPartForm vehicle={vehicle} record={record} initialDetails={details} />}
    </LoadedScreen>
  );
}
