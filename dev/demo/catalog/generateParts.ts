import { buildBrandId } from "@domain/catalog/brand";
import type { PartDetails } from "@domain/catalog/part";
import { FITMENT_GROUPS, STREET_TIRE_SIZES, TRUCK_TIRE_SIZES, WHEEL_SIZES } from "./fitments";

const TRUCK_TIRE_NAME = /\b[AMRX]\/?T\d?\b|\/T|terrain|grappler|mud|trail|baja/i;

function listVariants({ brand, name }: PartDetails): string[] {
  if (name.endsWith(" Tire")) return TRUCK_TIRE_NAME.test(name) ? TRUCK_TIRE_SIZES : STREET_TIRE_SIZES;
  if (name.endsWith(" Wheel") && !name.includes("Steering")) return WHEEL_SIZES;
  return FITMENT_GROUPS.find(({ brands }) => brands.includes(brand))?.fitments ?? [];
}

/** A product line in one size or for one vehicle. `serialNumber` makes its sample part number unique. */
export function buildVariant(productLine: PartDetails, variant: string, serialNumber: number): PartDetails {
  const brandCode = buildBrandId(productLine.brand).slice(0, 3).toUpperCase();
  return {
    ...productLine,
    name: `${productLine.name} ${variant}`,
    part_number: `${brandCode}-${100_000 + serialNumber}`,
  };
}

/** Expands the starter catalog's product lines into sizes and fitments. The output is deterministic. */
export function generateParts(productLines: PartDetails[]): PartDetails[] {
  return productLines
    .flatMap((productLine) => listVariants(productLine).map((variant) => ({ productLine, variant })))
    .map(({ productLine, variant }, index) => buildVariant(productLine, variant, index));
}
