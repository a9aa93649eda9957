import { sleep } from "../../shared/async";

/** Fills the first screen of a tablet's photo grid. */
export const FIRST_PAGE_SIZE = 96;
/** Bounds the time for which one page blocks the JavaScript thread. */
const PAGE_SIZE = 2_000;
/** Lets the first tiles render before the large pages compete for the JavaScript thread. */
const FIRST_PAGE_PAUSE_MS = 150;

export type ListPage<Asset> = (range: { offset: number; limit: number }) => Promise<Asset[]>;

/** Calls `onPage` for each page in order, until the last one or until `signal` aborts. */
export async function readAssetPages<Asset>(
  listPage: ListPage<Asset>,
  signal: AbortSignal,
  onPage: (assets: Asset[], isLastPage: boolean) => void,
): Promise<void> {
  let offset = 0;
  while (!signal.aborted) {
    const isFirstPage = offset === 0;
    const limit = isFirstPage ? FIRST_PAGE_SIZE : PAGE_SIZE;
    const assets = await listPage({ offset, limit });
    if (signal.aborted) return;
    const isLastPage = assets.length < limit;
    onPage(assets, isLastPage);
    if (isLastPage) return;
    offset += limit;
    await sleep(isFirstPage ? FIRST_PAGE_PAUSE_MS : 0, signal);
  }
}
