import type { MediaAsset } from "../../../src/features/library/types";

export const VIDEO: MediaAsset = {
  id: "ph://A1/L0/001",
  type: "video",
  fileName: "IMG_0001.MOV",
  width: 3840,
  height: 2160,
  durationMs: 60_000,
  createdAt: null,
};

export const PHOTO: MediaAsset = {
  ...VIDEO,
  type: "photo",
  fileName: "IMG_0002.HEIC",
  durationMs: null,
};
