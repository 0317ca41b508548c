import { useVisibleItems } from "@context/hiddenAuthors";
import { useMe } from "@context/session";
import { markAllNotificationsReadCall } from "@domain/notifications/calls";
import type { Notification } from "@domain/notifications/notification";
import { PAGE_SIZE, type Instant } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { skipToken, useQuery } from "@tanstack/react-query";
import { noop, unionBy } from "es-toolkit";
import {
  limit,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
  type Unsubscribe,
} from "firebase/firestore";
import { useEffect, useMemo } from "react";
import { collectionAt, commit, docAt } from "../data/firestore";
import { listenToQuery, parseSnapshot } from "../data/listenToQuery";
import type { Paged } from "../data/loadable";
import { mirroredKey } from "../data/mirror";
import { queryClient } from "../data/queryClient";
import { callFunction } from "../data/request";
import { useLivePages } from "../data/useLivePages";
import { revalidateTarget } from "./revalidateTarget";

/** The badge shows "9+" above this count, which bounds the documents that its listener reads. */
const MAX_BADGE_COUNT = 9;

const OFFLINE_COPY_KEY = mirroredKey("browsing", "notifications");
const UNREAD_KEY = "unread-notifications";

function queryNotifications(uid: string, ...constraints: QueryConstraint[]): Query {
  return query(collectionAt(paths.notifications), where("user_id", "==", uid), ...constraints);
}

/** Returns the newest unread notifications, which `listenToUnread` supplies. */
function useNewestUnread(uid: string): Notification[] | undefined {
  return useQuery<Notification[]>({ queryKey: [UNREAD_KEY, uid], queryFn: skipToken }).data;
}

/** Returns the user's notifications, live and newest first. The first page is also readable offline. */
export function useNotifications(): Paged<Notification> {
  const uid = useMe().id;
  const live = useLivePages<Notification>(
    useMemo(() => queryNotifications(uid, orderBy("created_at", "desc")), [uid]),
  );
  const offlineCopy = useQuery<Notification[]>({ queryKey: OFFLINE_COPY_KEY, queryFn: skipToken });

  useEffect(() => {
    if (live.data) queryClient.setQueryData(OFFLINE_COPY_KEY, live.data.slice(0, PAGE_SIZE));
  }, [live.data]);

  // The badge also counts unread notifications that are older than the loaded pages.
  const unread = useNewestUnread(uid);
  const notifications = useMemo(
    () => live.data && unionBy(live.data, unread ?? [], ({ id }) => id),
    [live.data, unread],
  );

  return { ...live, data: useVisibleItems(notifications ?? offlineCopy.data, "actor_id") };
}

/** Caches the newest unread notifications, and revalidates the target of each that arrives after the first result. */
function listenToUnread(uid: string): Unsubscribe {
  let latestCreatedAt: Instant | undefined;
  return listenToQuery(
    queryNotifications(
      uid,
      where("read", "==", false),
      orderBy("created_at", "desc"),
      limit(MAX_BADGE_COUNT + 1),
    ),
    (snapshots) => {
      const unread = snapshots.map(parseSnapshot<Notification>);
      queryClient.setQueryData([UNREAD_KEY, uid], unread);
      for (const notification of unread) {
        if (latestCreatedAt !== undefined && notification.created_at > latestCreatedAt)
          revalidateTarget(notification);
      }
      latestCreatedAt = Math.max(latestCreatedAt ?? 0, unread[0]?.created_at ?? 0);
    },
    // The Notifications screen reports connection errors. The badge keeps its last value.
    noop,
  );
}

/** Returns the unread count as badge text, or undefined when it is zero. */
export function useUnreadBadge(): string | undefined {
  const uid = useMe().id;
  const unreadCount = useNewestUnread(uid)?.length ?? 0;

  useEffect(() => listenToUnread(uid), [uid]);

  if (unreadCount === 0) return undefined;
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}

export function markNotificationRead(id: string): Promise<void> {
  return commit((batch) => batch.update(docAt(paths.notification(id)), { read: true }));
}

export async function markAllNotificationsRead(): Promise<void> {
  await callFunction(markAllNotificationsReadCall, null);
}
