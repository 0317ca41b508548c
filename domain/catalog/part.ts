import type { Category } from "./categories";

export const PART_LIMITS = { brand: 80, name: 240, part_number: 80, url: 2000, reject_reason: 300 } as const;

export type PartStatus = "verified" | "pending" | "rejected";

export interface Part {
  id: string;
  brand_id: string;
  /** The brand's name, so that a list of parts needs no second read. */
  brand: string;
  name: string;
  category: Category;
  part_number: string | null;
  url: string | null;
  status: PartStatus;
  submitted_by: string | null;
  reject_reason: string | null;
}
