import type { PartDetails } from "@domain/catalog/part";
import type { ReviewDecision } from "@domain/moderation/calls";
import type { VehicleId } from "../vehicles";

export interface DemoSubmission {
  vehicleId: VehicleId;
  part: Pick<PartDetails, "brand" | "name" | "category"> & Partial<PartDetails>;
  costCents: number;
  daysAgo: number;
  /** Absent for a part that is still pending. */
  decision?: ReviewDecision;
}

/** The brands that are not in the starter catalog are invented. */
export const SUBMISSIONS: DemoSubmission[] = [
  {
    vehicleId: "maya-wrx",
    part: {
      brand: "Cascade Rallyworks",
      name: "Aluminum Skid Plate 2022+ Subaru WRX",
      category: "exterior",
      part_number: "CRW-SP22",
    },
    costCents: 28_900,
    daysAgo: 12,
    decision: { action: "approve" },
  },
  {
    vehicleId: "rosa-c10",
    part: {
      brand: "Saguaro Speed Shop",
      name: "Bolt-In C-Notch Kit 1963-1972 Chevrolet C10",
      category: "suspension",
    },
    costCents: 21_500,
    daysAgo: 20,
    decision: { action: "approve" },
  },
  {
    vehicleId: "maya-miata",
    part: { brand: "Swap meet", name: "Short Antenna", category: "exterior" },
    costCents: 800,
    daysAgo: 6,
    decision: {
      action: "reject",
      reason:
        "We need the maker's name, not where it was bought. If nobody knows it, keep this as a one-off.",
    },
  },
  {
    vehicleId: "priya-wrx",
    part: {
      brand: "Cascade Rallyworks",
      name: "Gravel Spec Rear Differential Guard 2002-2007 Subaru WRX",
      category: "exterior",
      part_number: "CRW-DG02",
      url: "https://example.com/cascade-rallyworks/differential-guard",
    },
    costCents: 16_500,
    daysAgo: 2.2,
  },
  {
    vehicleId: "walt-charger",
    part: { brand: "Wilwood", name: "Pedal Assembly", category: "brakes" },
    costCents: 24_900,
    daysAgo: 0.4,
  },
  {
    vehicleId: "maya-wrx",
    part: { brand: "COBB Tuning", name: "Carbon Fiber Intake Scoop 2022+ Subaru WRX", category: "intake" },
    costCents: 32_500,
    daysAgo: 0.2,
  },
  {
    vehicleId: "theo-gti",
    part: { brand: "BC Racing", name: "BR coilovers mk7 gti", category: "suspension" },
    costCents: 119_500,
    daysAgo: 0.05,
  },
];
