import type { Category } from "@domain/catalog/categories";
import type { IconName } from "./icons";

export const CATEGORY_STYLES: Record<Category, { label: string; icon: IconName }> = {
  engine: { label: "Engine", icon: "engine" },
  intake: { label: "Intake", icon: "air-filter" },
  exhaust: { label: "Exhaust", icon: "pipe" },
  suspension: { label: "Suspension", icon: "arrow-collapse-vertical" },
  wheels: { label: "Wheels", icon: "movie-roll" },
  tires: { label: "Tires", icon: "tire" },
  brakes: { label: "Brakes", icon: "car-brake-worn-linings" },
  exterior: { label: "Exterior", icon: "car-side" },
  interior: { label: "Interior", icon: "car-seat" },
  electronics: { label: "Electronics", icon: "chip" },
  other: { label: "Other", icon: "nut" },
};
