import type { Part } from "@domain/catalog/part";
import { idSchema } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { readDoc } from "../data/firestore";
import type { Loadable } from "../data/loadable";
import { isDenied } from "../data/problems";

/** Returns null for a missing part and for another user's unverified part: the rules deny both alike. */
export async function readPart(id: string): Promise<Part | null> {
  if (!idSchema.safeParse(id).success) return null;
  try {
    return await readDoc<Part>(paths.part(id));
  } catch (error) {
    if (isDenied(error)) return null;
    throw error;
  }
}

export function usePart(id: string): Loadable<Part | null> {
  // Not cached between visits, so that a review notification always opens the reviewed status.
  return useQuery({ queryKey: ["part-page", id], queryFn: () => readPart(id), gcTime: 0 });
}
