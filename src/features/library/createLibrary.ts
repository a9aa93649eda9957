import debounce from "lodash.debounce";

import { ignoreError } from "../../shared/async";
import type { Database } from "../../shared/storage/types";
import { createStore, type ReadableStore } from "../../shared/store";
import type { ForegroundMonitor } from "../../shared/system";
import { createCatalog } from "./catalog";
import { createFileInfoCache } from "./fileInfoCache";
import { allowsReading } from "./permission";
import { createThumbnailCache } from "./thumbnailCache";
import type { MediaAsset, MediaLibrary, MediaPermission, MediaType } from "./types";
import { indexVideo } from "./videoQuery";
import { createViewOptionsStore } from "./viewOptions";

/** The system reports one import or deletion as a burst of change events. */
const CHANGE_DEBOUNCE_MS = 250;
const CHANGE_MAX_WAIT_MS = 3_000;

/** Null until the first check has finished. */
type MediaPermissions = Record<MediaType, MediaPermission | null>;

interface LibraryDependencies {
  mediaLibrary: MediaLibrary;
  database: Database;
  foreground: ForegroundMonitor;
}

export type Library = ReturnType<typeof createLibrary>;

/** Reads no asset until a screen subscribes, and prompts only in `requestPermission`. */
export function createLibrary({ mediaLibrary, database, foreground }: LibraryDependencies) {
  const permissions = createStore<MediaPermissions>({ video: null, photo: null });
  const revision = createStore(0);
  const videos = createCatalog(mediaLibrary, "video", indexVideo);
  const photos = createCatalog(mediaLibrary, "photo", (asset) => asset);
  const thumbnails = createThumbnailCache(mediaLibrary, database);
  const fileInfo = createFileInfoCache(mediaLibrary, database);

  /** After a failed check the screen offers the permission request, which checks again. */
  function getPermission(type: MediaType): Promise<MediaPermission> {
    return mediaLibrary.getPermission(type).catch(() => "undetermined");
  }

  async function getPermissions(): Promise<MediaPermissions> {
    const [video, photo] = await Promise.all([getPermission("video"), getPermission("photo")]);
    return { video, photo };
  }

  /** Checks the video files on screen again, and retries their failed thumbnails. */
  function revalidateVideoFiles() {
    thumbnails.invalidate((uri) => uri === null);
    fileInfo.invalidate(() => true);
  }

  /** Resolves once every index with a subscriber has reloaded. */
  async function refresh() {
    const { video, photo } = await getPermissions();
    const reloads: Promise<void>[] = [];
    if (allowsReading(video)) {
      revalidateVideoFiles();
      reloads.push(videos.invalidate());
    }
    if (allowsReading(photo)) reloads.push(photos.invalidate());
    permissions.setState({ video, photo });
    revision.setState(revision.getState() + 1);
    await Promise.all(reloads);
  }

  const scheduleRefresh = debounce(refresh, CHANGE_DEBOUNCE_MS, { maxWait: CHANGE_MAX_WAIT_MS });
  const unsubscribeFromChanges = mediaLibrary.subscribe(scheduleRefresh);
  // Changes made in the system settings raise no library event.
  const unsubscribeFromForeground = foreground.subscribe((isForeground) => {
    if (isForeground) void refresh();
  });
  void getPermissions().then(permissions.setState);

  return {
    permissions: permissions as ReadableStore<MediaPermissions>,
    /** Increments whenever the contents may have changed. */
    revision: revision as ReadableStore<number>,
    videos,
    photos,
    thumbnails,
    fileInfo,
    videoViewOptions: createViewOptionsStore(database),
    getPhotoUri: (asset: MediaAsset) => mediaLibrary.getPhotoUri(asset),
    revalidateVideoFiles,
    refresh,
    async requestPermission(type: MediaType) {
      await mediaLibrary.requestPermission(type).catch(ignoreError);
      await refresh();
    },
    async presentAccessPicker(type: MediaType) {
      await mediaLibrary.presentAccessPicker(type).catch(ignoreError);
      await refresh();
    },
    dispose() {
      unsubscribeFromChanges();
      unsubscribeFromForeground();
      scheduleRefresh.cancel();
    },
  };
}
