import { onTestFinished, vi } from "vitest";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { createLibrary } from "../../src/features/library/createLibrary";
import type {
  AssetQuery,
  FileLookup,
  MediaAsset,
  MediaLibrary,
  MediaPermission,
} from "../../src/features/library/types";
import { createEmitter } from "../../src/shared/emitter";
import { openDatabase } from "../../src/shared/storage/database";
import { createStore } from "../../src/shared/store";

export function createVideo(fileName: string, overrides: Partial<MediaAsset> = {}): MediaAsset {
  return {
    id: fileName,
    type: "video",
    fileName,
    width: 1920,
    height: 1080,
    durationMs: 60_000,
    createdAt: Date.UTC(2026, 5, 15),
    ...overrides,
  };
}

export function createVideos(count: number): MediaAsset[] {
  return Array.from({ length: count }, (_, index) => createVideo(`Clip ${index + 1}.mp4`));
}

export function ignoreChange(): void {}

interface PhoneState {
  permission: MediaPermission;
  assets: MediaAsset[];
  /** Assets by album name, which is also the album's id. */
  albums: Record<string, MediaAsset[]>;
}

function createFakeMediaLibrary(phone: PhoneState) {
  const changes = createEmitter();
  const thumbnailFiles = new Set<string>();
  let thumbnailCount = 0;

  const mediaLibrary = {
    subscribe: changes.subscribe,
    getPermission: vi.fn(async () => phone.permission),
    requestPermission: vi.fn(async () => {
      phone.permission = "granted";
      return phone.permission;
    }),
    presentAccessPicker: vi.fn(async () => {}),
    listAssets: vi.fn(async ({ type, albumId, offset, limit }: AssetQuery) => {
      const assets = albumId === undefined ? phone.assets : (phone.albums[albumId] ?? []);
      return assets.filter((asset) => asset.type === type).slice(offset, offset + limit);
    }),
    listAlbums: async () => Object.keys(phone.albums).map((name) => ({ id: name, name })),
    locateFile: vi.fn(async ({ id }: MediaAsset): Promise<FileLookup> => {
      return { status: "available", path: `/media/${id}`, sizeBytes: 1_000 };
    }),
    downloadFile: vi.fn(),
    createVideoThumbnail: vi.fn(async (_asset: MediaAsset) => {
      thumbnailCount += 1;
      const uri = `file:///thumbnails/${thumbnailCount}.jpg`;
      thumbnailFiles.add(uri);
      return uri;
    }),
    deleteVideoThumbnail: vi.fn(async (uri: string) => void thumbnailFiles.delete(uri)),
    getPhotoUri: ({ id }) => id,
  } satisfies MediaLibrary;

  return { mediaLibrary, thumbnailFiles, emitChange: changes.emit };
}

/** Switches the test to fake timers. Passing the same `storedEntries` again simulates a relaunch. */
export async function createLibraryFixture(
  initialState: Partial<PhoneState> = {},
  storedEntries = new Map<string, string>(),
) {
  vi.useFakeTimers();
  const phone: PhoneState = { permission: "granted", assets: [], albums: {}, ...initialState };
  const fake = createFakeMediaLibrary(phone);
  const foreground = createStore(true);
  const database = await openDatabase(createMemoryStorage(storedEntries));
  const library = createLibrary({ mediaLibrary: fake.mediaLibrary, database, foreground });
  onTestFinished(() => {
    library.dispose();
    vi.useRealTimers();
  });
  await vi.runAllTimersAsync();
  return { ...fake, library, phone, foreground, storedEntries };
}
