import type { MediaAsset, MediaType } from "../../src/features/library/types";

type AssetCondition =
  | "available"
  /** Still listed, but the file is gone. */
  | "missing"
  | "inCloud"
  | "brokenThumbnail"
  /** The file exists but holds no picture. */
  | "corrupt";

export interface MediaFile {
  asset: MediaAsset;
  albumName: string;
  filePath: string;
  posterPath?: string;
  condition?: AssetCondition;
}

/** Newest first. */
export type MediaFiles = Record<MediaType, MediaFile[]>;

export type AssetChanges = Partial<
  Omit<MediaAsset, "id" | "type"> & Pick<MediaFile, "albumName" | "condition">
>;

/** Edits emit no change event, so that a test can also leave the app with a stale list. */
export interface LibraryEditor {
  /** Adds a copy of the newest file of `type` as the newest asset. */
  addAsset(type: MediaType, changes: AssetChanges): void;
  updateAsset(fileName: string, changes: AssetChanges): void;
  removeAsset(fileName: string): void;
  emitLibraryChange(): void;
}
