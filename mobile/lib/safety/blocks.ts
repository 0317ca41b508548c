import { useMe } from "@context/session";
import type { Block } from "@domain/safety/block";
import { blockUserCall, unblockUserCall } from "@domain/safety/calls";
import { paths } from "@domain/store/paths";
import { useQuery } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import type { Unsubscribe } from "firebase/firestore";
import { collectionAt, readAll } from "../data/firestore";
import { listenToQuery, parseSnapshot } from "../data/listenToQuery";
import type { Loadable } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { callFunction } from "../data/request";
import { invalidateFollows } from "../discovery/follows";
import { revalidateEvents } from "../events/revalidateEvents";

const BLOCKS_KEY = mirroredKey("essential", "blocks");

export function selectOwnBlocks(blocks: Block[]): Block[] {
  return blocks.filter(({ is_blocker }) => is_blocker);
}

/**
 * Returns the user's blocks in both directions. `listenToBlocks` supplies them, so this makes no request of its
 * own unless `enabled`, which a screen needs to report a connection error.
 */
export function useBlocks({ enabled = false } = {}): Loadable<Block[]> {
  const { id: uid, is_moderator } = useMe();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: () => readAll<Block>(collectionAt(paths.blocks(uid))),
    // Otherwise a user could hide reported content from review by blocking the moderators.
    select: is_moderator ? selectOwnBlocks : undefined,
    enabled,
  });
}

/** Returns the block between the signed-in user and `userId`, whichever of them made it. */
export function useBlock(userId: string | null): Block | undefined {
  return useBlocks().data?.find(({ id }) => id === userId);
}

export function listenToBlocks(uid: string): Unsubscribe {
  return listenToQuery(
    collectionAt(paths.blocks(uid)),
    (snapshots) => queryClient.setQueryData(BLOCKS_KEY, snapshots.map(parseSnapshot<Block>)),
    // The offline copy applies until the SDK reconnects.
    noop,
  );
}

export async function blockUser(uid: string, blockedUserId: string): Promise<void> {
  await callFunction(blockUserCall, { user_id: blockedUserId });
  invalidateFollows();
  revalidateEvents(uid);
}

export async function unblockUser(userId: string): Promise<void> {
  await callFunction(unblockUserCall, { user_id: userId });
}
