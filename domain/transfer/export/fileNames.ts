import { wordsOf } from "../../values/text";
import { modelName, type Vehicle } from "../../vehicles/vehicle";

const MAX_SLUG_LENGTH = 60;

/** A name for the vehicle's files and its archive directory, with no path separator: "1998-toyota-supra". */
export function buildVehicleSlug(vehicle: Vehicle): string {
  return [...wordsOf(modelName(vehicle)).join("-")].slice(0, MAX_SLUG_LENGTH).join("");
}
