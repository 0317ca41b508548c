import { PAGE_SIZE } from "@domain/store/documents";
import { paths } from "@domain/store/paths";
import { LivePager } from "@lib/data/LivePager";
import { collectionAt } from "@lib/data/firestore";
import { range } from "es-toolkit";
import { orderBy, query, where } from "firebase/firestore";
import { getFirestore } from "firebase-admin/firestore";
import { afterEach, beforeEach, expect, test } from "vitest";
import { docAt } from "../support/admin";
import { connectAppAs } from "../support/appClient";
import { makeMember } from "../support/members";

/** Each item is identified by its `created_at`. The list is newest first. */
const TIMESTAMPS = range(PAGE_SIZE + 5).reverse();
const NEWEST_TIMESTAMP = 1000;

let uid: string;
let pager: LivePager<{ created_at: number }>;

const getItemReference = (timestamp: number) => docAt(paths.notification(`${uid}-${timestamp}`));
const getTimestamps = () => pager.store.getState().items?.map(({ created_at }) => created_at);

function createItems(timestamps: number[]) {
  const batch = getFirestore().batch();
  for (const timestamp of timestamps) {
    batch.create(getItemReference(timestamp), { user_id: uid, created_at: new Date(timestamp) });
  }
  return batch.commit();
}

function startPager(userId: string) {
  pager = new LivePager(
    query(collectionAt(paths.notifications), where("user_id", "==", userId), orderBy("created_at", "desc")),
  );
  pager.start();
}

async function loadSecondPage() {
  pager.loadMore();
  await expect.poll(() => pager.store.getState().hasMore).toBe(false);
}

beforeEach(async () => {
  const member = await makeMember();
  uid = member.id;
  await Promise.all([connectAppAs(member), createItems(TIMESTAMPS)]);
  startPager(uid);
  await expect.poll(getTimestamps).toEqual(TIMESTAMPS.slice(0, PAGE_SIZE));
});

afterEach(() => pager.stop());

test("repeated loadMore calls append the next page once", async () => {
  pager.loadMore();
  await loadSecondPage();
  expect(getTimestamps()).toEqual(TIMESTAMPS);
});

test("an insertion leaves no gap between two pages", async () => {
  await loadSecondPage();
  await createItems([NEWEST_TIMESTAMP]);
  await expect.poll(getTimestamps).toEqual([NEWEST_TIMESTAMP, ...TIMESTAMPS]);
});

test.each([
  ["the cursor between the pages", 5],
  ["an item of the second page", 2],
])("deleting %s removes only that item", async (_description, deletedTimestamp) => {
  await loadSecondPage();
  await getItemReference(deletedTimestamp).delete();
  await expect.poll(getTimestamps).toEqual(TIMESTAMPS.filter((timestamp) => timestamp !== deletedTimestamp));
});

test("a denied query reports its error", async () => {
  pager.stop();
  startPager("another-user");
  await expect
    .poll(() => pager.store.getState())
    .toMatchObject({ items: undefined, error: { code: "permission-denied" } });
});
