import { z } from "zod";

import type { Database } from "../../shared/storage/types";
import { createStore } from "../../shared/store";
import { VIDEO_SORT_ORDERS } from "./videoQuery";

const RECORD_ID = "video";

const viewOptionsSchema = z.object({
  sortOrder: z.enum(VIDEO_SORT_ORDERS).catch("newest"),
  supportedOnly: z.boolean().catch(false),
  album: z.object({ id: z.string(), name: z.string() }).nullable().catch(null),
});

export type VideoViewOptions = z.infer<typeof viewOptionsSchema>;

/** The video picker's sort order and filters, remembered across launches. */
export function createViewOptionsStore(database: Database) {
  const collection = database.openCollection("viewOptions", viewOptionsSchema);
  const store = createStore(collection.get(RECORD_ID) ?? viewOptionsSchema.parse({}));
  store.subscribe((options) => collection.put(RECORD_ID, options));
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateOptions(changes: Partial<VideoViewOptions>) {
      store.setState({ ...store.getState(), ...changes });
    },
  };
}
