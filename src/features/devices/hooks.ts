import { useStore } from "../../shared/react/useStore";
import { useStoreQuery } from "../../shared/react/useStoreQuery";
import { useDeviceManager } from "./context";
import { selectTvSections } from "./tvList";
import type { TvConnection } from "./types";

export function useTvConnection(): TvConnection | null {
  return useStore(useDeviceManager().connection);
}

export function useTvSections() {
  return useStoreQuery("tvs", useDeviceManager().tvs, selectTvSections);
}
