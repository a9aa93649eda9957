import { createStore, type ReadableStore } from "../../shared/store";
import type { MediaAsset } from "./types";

/** The selected assets, in the order in which they were picked. */
export interface Selection extends ReadableStore<readonly MediaAsset[]> {
  /** Returns false, and changes nothing, if `asset` would exceed the limit. */
  toggleAsset(asset: MediaAsset): boolean;
  /** Replaces the selection with the first of `assets`, up to the limit. */
  selectAssets(assets: readonly MediaAsset[]): void;
  clear(): void;
}

export function createSelection(limit: number): Selection {
  const { getState, setState, subscribe } = createStore<readonly MediaAsset[]>([]);
  return {
    getState,
    subscribe,
    toggleAsset(asset) {
      const selectedAssets = getState();
      const otherAssets = selectedAssets.filter(({ id }) => id !== asset.id);
      if (otherAssets.length >= limit) return false;
      const wasSelected = otherAssets.length < selectedAssets.length;
      setState(wasSelected ? otherAssets : [...otherAssets, asset]);
      return true;
    },
    selectAssets: (assets) => setState(assets.slice(0, limit)),
    clear: () => setState([]),
  };
}

/** The one-based position of `assetId` in `selectedAssets`, or null if it is not selected. */
export function getSelectionNumber(selectedAssets: readonly MediaAsset[], assetId: string) {
  const index = selectedAssets.findIndex(({ id }) => id === assetId);
  return index === -1 ? null : index + 1;
}
