import type { Paged } from "@lib/data/loadable";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";

export interface SectionRow {
  id: string;
  /** The list recycles rows of the same type. */
  type: string;
  element: ReactElement;
}

/** One segment of a vehicle's page. All sections share one list, so the hero stays mounted when they switch. */
export interface VehicleSection {
  /** The value of the route's `section` parameter that selects it. */
  name: string;
  label: string;
  /** Rendered between the segments and the rows. */
  header?: ReactNode;
  rows: Paged<SectionRow>;
  empty: ReactElement;
  /** Rendered outside the list while the section is active: a floating button, a comment box, a sheet. */
  pinned?: ReactNode;
}

/** The `section` parameter of the current route. */
export function useSectionName(): string | undefined {
  return useLocalSearchParams<{ section?: string }>().section;
}
