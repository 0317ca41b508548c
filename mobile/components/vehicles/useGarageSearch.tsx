import { searchGarage } from "@domain/vehicles/searchGarage";
import type { Vehicle } from "@domain/vehicles/vehicle";
import type { Loadable } from "@lib/data/loadable";
import { useGarage } from "@lib/vehicles/garage";
import { useMemo, useState, type ReactElement } from "react";
import { EmptyState } from "../ui/EmptyState";
import { SearchBox } from "../ui/InputBox";

/** A smaller garage is quicker to scroll than to search. */
const SEARCH_FROM = 6;

interface GarageSearch {
  found: Loadable<Vehicle[]>;
  searchBox: ReactElement | null;
  /** The empty state while something is typed. */
  noMatch: ReactElement | null;
}

export function useGarageSearch(): GarageSearch {
  const { data: vehicles, error, refetch } = useGarage();
  const [typed, setTyped] = useState("");
  const data = useMemo(() => vehicles && searchGarage(vehicles, typed), [vehicles, typed]);
  const searchable = typed !== "" || (vehicles?.length ?? 0) >= SEARCH_FROM;
  return {
    found: { data, error, refetch },
    searchBox: searchable ? (
      <SearchBox placeholder="Search your garage" value={typed} onChangeText={setTyped} />
    ) : null,
    noMatch: typed ? (
      <EmptyState art="magnify" title="No vehicle matches" message="Try a year, make, model or nickname." />
    ) : null,
  };
}
