import pLimit from "p-limit";

import type { Unsubscribe } from "../../shared/emitter";
import type { MediaAsset } from "./types";

/** A bounded LRU cache of one value per asset, loaded only while the asset has a subscriber. */
export interface OnDemandCache<Value> {
  getValue(assetId: string): Value | undefined;
  /** Queues a load if necessary. A load with no subscriber left by its turn is skipped. */
  subscribe(asset: MediaAsset, listener: () => void): Unsubscribe;
  /** Matching values stay readable until their reload finishes. */
  invalidate(isMatch: (value: Value) => boolean): void;
}

interface OnDemandCacheOptions<Value> {
  /** Exceeded only while more assets than this have subscribers. */
  capacity: number;
  concurrency: number;
  /** Values by asset id, oldest first. */
  initialValues: [string, Value][];
  /** Must not reject. */
  loadValue(asset: MediaAsset): Promise<Value>;
  onEvict(assetId: string): void;
}

export function createOnDemandCache<Value>({
  capacity,
  concurrency,
  initialValues,
  loadValue,
  onEvict,
}: OnDemandCacheOptions<Value>): OnDemandCache<Value> {
  /** In order of use, least recent first. */
  const values = new Map(initialValues);
  const subscriptions = new Map<string, { asset: MediaAsset; listeners: Set<() => void> }>();
  const staleIds = new Set<string>();
  const pendingIds = new Set<string>();
  const limit = pLimit(concurrency);

  function storeAsMostRecent(assetId: string, value: Value) {
    values.delete(assetId);
    values.set(assetId, value);
  }

  function evictExcessValues() {
    for (const assetId of values.keys()) {
      if (values.size <= capacity) return;
      if (subscriptions.has(assetId)) continue;
      values.delete(assetId);
      staleIds.delete(assetId);
      onEvict(assetId);
    }
  }

  function enqueueLoad(asset: MediaAsset) {
    if (pendingIds.has(asset.id)) return;
    pendingIds.add(asset.id);
    void limit(async () => {
      if (subscriptions.has(asset.id)) {
        staleIds.delete(asset.id);
        storeAsMostRecent(asset.id, await loadValue(asset));
        evictExcessValues();
      }
      pendingIds.delete(asset.id);
      subscriptions.get(asset.id)?.listeners.forEach((listener) => listener());
    });
  }

  return {
    getValue: (assetId) => values.get(assetId),
    subscribe(asset, listener) {
      const listeners = subscriptions.get(asset.id)?.listeners ?? new Set();
      subscriptions.set(asset.id, { asset, listeners: listeners.add(listener) });
      const value = values.get(asset.id);
      if (value !== undefined) storeAsMostRecent(asset.id, value);
      if (value === undefined || staleIds.has(asset.id)) enqueueLoad(asset);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) subscriptions.delete(asset.id);
      };
    },
    invalidate(isMatch) {
      for (const [assetId, value] of values) {
        if (isMatch(value)) staleIds.add(assetId);
      }
      for (const { asset } of subscriptions.values()) {
        if (staleIds.has(asset.id)) enqueueLoad(asset);
      }
    },
  };
}
