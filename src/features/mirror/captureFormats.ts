import type { MirrorQuality } from "../settings/types";
import type { CaptureFormat } from "./services";

const HD_FORMAT: CaptureFormat = { width: 1280, height: 720, bitRate: 4_000_000, frameRate: 30 };

/** Landscape whichever way the phone is held, since a new display would need a new consent. */
export const CAPTURE_FORMATS: Record<MirrorQuality, CaptureFormat> = {
  auto: HD_FORMAT,
  "720p": HD_FORMAT,
  "1080p": { width: 1920, height: 1080, bitRate: 8_000_000, frameRate: 30 },
};
