import { PAGE_SIZE } from "@domain/store/documents";
import {
  endAt,
  limit,
  query,
  startAfter,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { listenToQuery, parseSnapshot } from "./listenToQuery";
import { isDenied } from "./problems";

interface LivePage<Item> {
  /** The page's query without its upper bound. */
  query: Query;
  items: Item[];
  /** The last document of a full page. */
  cursor?: QueryDocumentSnapshot;
  isLoaded: boolean;
  unsubscribe?: Unsubscribe;
}

interface LivePagerState<Item> {
  items: Item[] | undefined;
  hasMore: boolean;
  error: Error | null;
}

/**
 * Pages through an ordered query with one listener per page. Only the last page has a `limit`. The others
 * are bounded by cursors, so an insertion cannot push an item into a gap between two pages.
 */
export class LivePager<Item> {
  readonly store = createStore<LivePagerState<Item>>(() => ({
    items: undefined,
    hasMore: false,
    error: null,
  }));
  private pages: LivePage<Item>[] = [];

  constructor(private readonly baseQuery: Query) {}

  /** Starts or restarts at the first page. Current items remain until its result arrives. */
  start(): void {
    this.stop();
    this.appendPage(this.baseQuery);
  }

  stop(): void {
    for (const page of this.pages) page.unsubscribe?.();
    this.pages = [];
  }

  /** A no-op while the last page is loading or is not full. */
  loadMore(): void {
    const lastPage = this.pages.at(-1);
    const cursor = lastPage?.cursor;
    if (!lastPage || !cursor) return;
    this.listenToPage(lastPage, endAt(cursor));
    this.appendPage(query(this.baseQuery, startAfter(cursor)));
  }

  private appendPage(pageQuery: Query): void {
    const page: LivePage<Item> = { query: pageQuery, items: [], isLoaded: false };
    this.pages.push(page);
    this.listenToPage(page, limit(PAGE_SIZE));
  }

  private listenToPage(page: LivePage<Item>, upperBound: QueryConstraint): void {
    page.unsubscribe?.();
    page.unsubscribe = listenToQuery(
      query(page.query, upperBound),
      (snapshots) => {
        page.items = snapshots.map(parseSnapshot<Item>);
        page.cursor = snapshots[PAGE_SIZE - 1];
        page.isLoaded = true;
        this.publishItems();
      },
      (error) => this.publishError(error),
    );
  }

  private publishItems(): void {
    const lastPage = this.pages.at(-1);
    this.store.setState({
      items: this.pages.flatMap((page) => page.items),
      hasMore: !lastPage?.isLoaded || lastPage.cursor !== undefined,
      error: null,
    });
  }

  private publishError(error: Error): void {
    if (!isDenied(error)) return this.store.setState({ error });
    this.stop();
    this.store.setState({ items: undefined, hasMore: false, error });
  }
}
