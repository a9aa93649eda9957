import type { Subscribable } from "../../shared/emitter";

export type MediaType = "video" | "photo";

/** What the system's media index returns in bulk, without opening the file. */
export interface MediaAsset {
  id: string;
  type: MediaType;
  /** With its extension. */
  fileName: string;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  /** Milliseconds since the Unix epoch. */
  createdAt: number | null;
}

export interface MediaAlbum {
  id: string;
  name: string;
}

export interface AssetQuery {
  type: MediaType;
  albumId?: string;
  offset: number;
  limit: number;
}

export type MediaPermission = "undetermined" | "granted" | "limited" | "denied";

export type FileLookup =
  /** `path` is an absolute file system path, not a URI. */
  | { status: "available"; path: string; sizeBytes: number }
  | { status: "inCloud" }
  | { status: "missing" }
  | { status: "permissionDenied" };

/** The phone's photo and video library. Emits whenever its contents change. */
export interface MediaLibrary extends Subscribable<void> {
  getPermission(type: MediaType): Promise<MediaPermission>;
  requestPermission(type: MediaType): Promise<MediaPermission>;
  /** Opens the system picker that widens limited access. */
  presentAccessPicker(type: MediaType): Promise<void>;
  /** Newest first. */
  listAssets(query: AssetQuery): Promise<MediaAsset[]>;
  /** All albums, whatever media types they hold. */
  listAlbums(): Promise<MediaAlbum[]>;
  /** Never downloads. */
  locateFile(asset: MediaAsset): Promise<FileLookup>;
  /** Downloads an original that is only in iCloud. Rejects if the download fails. */
  downloadFile(asset: MediaAsset): Promise<FileLookup>;
  /** Writes a new image on each call and returns its URI. Rejects if the video cannot be read. */
  createVideoThumbnail(asset: MediaAsset): Promise<string>;
  deleteVideoThumbnail(uri: string): Promise<void>;
  /** A URI that expo-image can display and downsample. */
  getPhotoUri(asset: MediaAsset): string;
}
