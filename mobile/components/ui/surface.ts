import { useColors } from "@context/theme";
import { createContext, use } from "react";

export const OnSheet = createContext(false);

/** The fill of a field or track: the opposite of what it lies on. */
export function useWellColor(): string {
  return useColors()[use(OnSheet) ? "canvas" : "card"];
}
