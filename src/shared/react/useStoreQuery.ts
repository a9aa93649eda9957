import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { ReadableStore } from "../store";

/**
 * Reads `store` through the React Query cache under `queryName`. Results of `select` are compared
 * structurally, so it may build a new object and the caller re-renders only when that differs.
 */
export function useStoreQuery<State, Selected>(
  queryName: string,
  store: ReadableStore<State>,
  select: (state: State) => Selected,
): Selected {
  const queryClient = useQueryClient();
  useEffect(() => {
    const updateCache = () => void queryClient.setQueryData([queryName], store.getState());
    updateCache();
    return store.subscribe(updateCache);
  }, [queryClient, queryName, store]);

  const { data } = useQuery({
    queryKey: [queryName],
    queryFn: store.getState,
    initialData: store.getState,
    select,
    staleTime: Infinity,
    // With no reader mounted nothing updates the cache, so the next reader must start from the store.
    gcTime: 0,
  });
  return data as Selected;
}
