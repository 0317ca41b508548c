import type { Instant } from "@domain/store/documents";
import type { DemoPhotos } from "./photos";

/** What every seeding step is given. */
export interface Demo {
  /** The demo is dated from the moment it is seeded. Negative days lie ahead. */
  daysAgo(days: number): Instant;
  photos: DemoPhotos;
  /** The directory given with --catalog. */
  catalogDirectory?: string;
}
