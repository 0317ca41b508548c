import type { MediaCleaner, ServerServices } from "../services";
import type { FunctionSet } from "../shared/callables";
import { createWriteTrigger, type Change } from "../shared/triggers";
import { handleCostChange, handleMilestoneChange, handleRecordChange, type EntryEvent } from "./triggers";

export function createBuildLogFunctions({ media }: ServerServices): FunctionSet {
  function createTrigger<Document>(
    collection: "installedParts" | "costs" | "milestones",
    handleEvent: (media: MediaCleaner, event: EntryEvent<Document>) => Promise<void>,
  ): object {
    return createWriteTrigger(
      `vehicles/{vehicleId}/${collection}/{id}`,
      (change: Change<Document>, { vehicleId, id }, committedAt) =>
        handleEvent(media, { ...change, vehicleId, id, committedAt }),
    );
  }

  return {
    handleRecordChange: createTrigger("installedParts", handleRecordChange),
    handleCostChange: createTrigger("costs", handleCostChange),
    handleMilestoneChange: createTrigger("milestones", handleMilestoneChange),
  };
}
