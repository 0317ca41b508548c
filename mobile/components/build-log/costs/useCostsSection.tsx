import { CATEGORY_STYLES } from "@constants/categories";
import { summarizeCosts, type Subtotal } from "@domain/build-log/costs";
import type { BuildLog } from "@domain/build-log/log";
import { filterByState } from "@domain/build-log/partList";
import type { Category } from "@domain/catalog/categories";
import type { Vehicle } from "@domain/vehicles/vehicle";
import { useCompleteLog, useIsOwner } from "@lib/build-log/log";
import { router } from "expo-router";
import { useMemo } from "react";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { useSectionName, type SectionRow, type VehicleSection } from "../../vehicles/section";
import { BreakdownCard, type BreakdownItem } from "./BreakdownCard";
import { SpendingCard } from "./SpendingCard";

const SECTION_NAME = "costs";

function createCategoryItem({ key, cents }: Subtotal<Category>): BreakdownItem {
  return { ...CATEGORY_STYLES[key], cents };
}

function createRows(log: BuildLog): SectionRow[] {
  const summary = summarizeCosts(log);
  if (summary.spentCents === 0 && summary.plannedCents === 0) return [];
  const partCount = filterByState(log.records, "installed").length;
  const breakdowns = [
    { title: "By category", items: summary.byCategory.map(createCategoryItem) },
    {
      title: "By year",
      items: summary.byYear.map(({ key, cents }) => ({ label: key ?? "Date unknown", cents })),
    },
    { title: "Still planned", items: summary.plannedByCategory.map(createCategoryItem), isEstimate: true },
  ];
  return [
    { id: "spending", type: "spending", element: <SpendingCard summary={summary} partCount={partCount} /> },
    ...breakdowns
      .filter(({ items }) => items.length > 0)
      .map((breakdown) => ({
        id: breakdown.title,
        type: "breakdown",
        element: <BreakdownCard {...breakdown} />,
      })),
  ];
}

/** Returns null for a visitor, who sees no money. */
export function useCostsSection(vehicle: Vehicle): VehicleSection | null {
  const isOwner = useIsOwner(vehicle);
  const source = useCompleteLog(vehicle, { enabled: isOwner });
  const log = useSectionName() === SECTION_NAME ? source.data : undefined;
  const rows = useMemo(() => log && createRows(log), [log]);
  if (!isOwner) return null;
  return {
    name: SECTION_NAME,
    label: "Costs",
    rows: { ...source, data: rows },
    empty: (
      <EmptyState
        art="chart-line"
        title="No costs yet"
        message="Give a part a cost and the totals add up here. Only you ever see them."
      >
        <Button
          kind="tinted"
          size="small"
          label="Go to parts"
          onPress={() => router.setParams({ section: "parts" })}
        />
      </EmptyState>
    ),
  };
}
