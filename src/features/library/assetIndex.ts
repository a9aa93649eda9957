import { createStore, type ReadableStore } from "../../shared/store";
import { readAssetPages, type ListPage } from "./assetPages";
import type { MediaAsset } from "./types";

interface AssetIndexState<Asset> {
  /** While "loading", `assets` holds the pages read so far. */
  status: "loading" | "complete" | "failed";
  /** Newest first. */
  assets: readonly Asset[];
}

/** Every asset of one query, in memory. The first subscription starts the load. */
export interface AssetIndex<Asset> extends ReadableStore<AssetIndexState<Asset>> {
  /** Reloads the index if it has subscribers, and otherwise releases its memory. */
  invalidate(): Promise<void>;
}

export function createAssetIndex<Asset extends MediaAsset>(
  listPage: ListPage<Asset>,
): AssetIndex<Asset> {
  const initialState: AssetIndexState<Asset> = { status: "loading", assets: [] };
  const store = createStore(initialState);
  let subscriberCount = 0;
  let isStale = true;
  let activeLoad: { controller: AbortController; completion: Promise<void> } | null = null;

  async function loadAssets(signal: AbortSignal) {
    // A complete index is replaced in one step, so the grid keeps its scroll offset.
    const publishesPages = store.getState().status !== "complete";
    // Keyed by id, because an asset added between two pages repeats the last one of the first.
    const assetsById = new Map<string, Asset>();
    let publishedCount = 0;

    await readAssetPages(listPage, signal, (assets, isLastPage) => {
      for (const asset of assets) assetsById.set(asset.id, asset);
      // Subscribers process the whole list, so publishing only on doubling keeps their work linear.
      if (isLastPage || (publishesPages && assetsById.size >= 2 * publishedCount)) {
        publishedCount = assetsById.size;
        const status = isLastPage ? "complete" : "loading";
        store.setState({ status, assets: Array.from(assetsById.values()) });
      }
    });
  }

  /** A load is never restarted, so it also finishes while a cloud sync reports constant changes. */
  async function loadWhileStale(signal: AbortSignal) {
    while (isStale && !signal.aborted) {
      isStale = false;
      try {
        await loadAssets(signal);
      } catch {
        if (!signal.aborted) store.setState({ status: "failed", assets: [] });
      }
    }
    if (!signal.aborted) activeLoad = null;
  }

  function startLoad(): Promise<void> {
    if (!activeLoad) {
      if (store.getState().status === "failed") store.setState(initialState);
      const controller = new AbortController();
      activeLoad = { controller, completion: loadWhileStale(controller.signal) };
    }
    return activeLoad.completion;
  }

  return {
    getState: store.getState,
    subscribe(listener) {
      const unsubscribe = store.subscribe(listener);
      subscriberCount += 1;
      if (isStale) void startLoad();
      return () => {
        subscriberCount -= 1;
        unsubscribe();
      };
    },
    async invalidate() {
      isStale = true;
      if (subscriberCount > 0) return startLoad();
      activeLoad?.controller.abort();
      activeLoad = null;
      store.setState(initialState);
    },
  };
}
