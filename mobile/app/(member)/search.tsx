import { SearchScreen } from "@components/discovery/SearchScreen";
import type { ReactElement } from "react";

export default function SearchRoute(): ReactElement {
  return <SearchScreen />;
}
