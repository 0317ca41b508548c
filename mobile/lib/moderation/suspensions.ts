import { liftSuspensionCall } from "@domain/safety/calls";
import type { Suspension } from "@domain/safety/suspension";
import { paths } from "@domain/store/paths";
import { orderBy, query } from "firebase/firestore";
import { collectionAt, readPage, type Page } from "../data/firestore";
import { usePages, type Paged } from "../data/loadable";
import { removeCachedItems } from "../data/removeCachedItems";
import { callFunction } from "../data/request";
import { refreshModeratorClaim } from "./access";

const SUSPENSIONS_KEY = ["moderation", "suspensions"];

async function readFirstPage(): Promise<Page<Suspension>> {
  await refreshModeratorClaim();
  return readPage(query(collectionAt(paths.suspensions), orderBy("suspended_at", "desc")));
}

/** Returns the suspended accounts, latest first. */
export function useSuspensions(): Paged<Suspension> {
  return usePages(SUSPENSIONS_KEY, readFirstPage, { staleTime: 0 });
}

export async function liftSuspension(userId: string): Promise<void> {
  await callFunction(liftSuspensionCall, { user_id: userId });
  removeCachedItems<Suspension>(SUSPENSIONS_KEY, ({ id }) => id === userId);
}
