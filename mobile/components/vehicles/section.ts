import type { Paged } from "@lib/data/loadable";
import type { ReactElement, ReactNode } from "react";

export interface SectionRow {
  id: string;
  /** Rows of one type are recycled into each other. */
  type: string;
  element: ReactElement;
}

/** One segment of a vehicle's page. All share one list, so that the hero stays put when they switch. */
export interface VehicleSection {
  /** Its name in the `section` parameter of the page's route. */
  name: string;
  label: string;
  rows: Paged<SectionRow>;
  empty: ReactElement;
  /** Stays in view while the section is open: a floating button, a comment box, its sheets. */
  pinned?: ReactNode;
}
