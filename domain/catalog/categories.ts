/** In the order that a build lists them. Records store a category's position, so new ones go last. */
export const CATEGORIES = [
  "engine",
  "intake",
  "exhaust",
  "suspension",
  "wheels",
  "tires",
  "brakes",
  "exterior",
  "interior",
  "electronics",
  "other",
] as const;
export type Category = (typeof CATEGORIES)[number];
