import type { TFunction } from "i18next";
import { useMemo } from "react";

import { getWatchedPercent } from "../../components/library/WatchedLine";
import { usePlayingVideoId, useResumePoint } from "../../features/casting/hooks";
import type { ResumePoint } from "../../features/casting/types";
import type { FileInfo } from "../../features/library/fileInfoCache";
import { useFileInfo } from "../../features/library/hooks";
import { getMediaTitle, getVideoFormatName } from "../../features/library/mediaFormat";
import type { IndexedVideo } from "../../features/library/videoQuery";
import { formatByteSize, formatClockTime } from "../../i18n/formatters";
import { createRequiredContext } from "../../shared/react/createRequiredContext";

export type TileNotice = "missing" | "unsupported" | "inCloud";

export interface TileInput {
  video: IndexedVideo;
  isSupported: boolean;
  /** Null for an unselected video; undefined outside select mode. */
  selectionNumber: number | null | undefined;
}

/** Everything that a video tile shows or announces. */
export interface TileState extends Omit<TileInput, "isSupported"> {
  title: string;
  formatName: string;
  /** Null while the size is unknown. */
  sizeText: string | null;
  notice: TileNotice | null;
  isPlaying: boolean;
  resumePoint: ResumePoint | undefined;
}

export const [TileStateProvider, useTileState] = createRequiredContext<TileState>("TileState");

function getTileNotice(fileInfo: FileInfo | undefined, isSupported: boolean): TileNotice | null {
  if (fileInfo?.status === "missing") return "missing";
  if (!isSupported) return "unsupported";
  return fileInfo?.status === "inCloud" ? "inCloud" : null;
}

export function useDerivedTileState({ video, isSupported, selectionNumber }: TileInput): TileState {
  const fileInfo = useFileInfo(video);
  const resumePoint = useResumePoint(video.id);
  const isPlaying = usePlayingVideoId() === video.id;
  return useMemo(
    () => ({
      video,
      selectionNumber,
      title: getMediaTitle(video.fileName),
      formatName: getVideoFormatName(video.fileName),
      sizeText: fileInfo?.status === "available" ? formatByteSize(fileInfo.sizeBytes) : null,
      notice: getTileNotice(fileInfo, isSupported),
      isPlaying,
      resumePoint,
    }),
    [fileInfo, isPlaying, isSupported, resumePoint, selectionNumber, video],
  );
}

/** The accessible name of a tile. */
export function getTileLabel(t: TFunction, state: TileState): string {
  const { video, notice, isPlaying, resumePoint, selectionNumber } = state;
  const percent = resumePoint && !isPlaying ? getWatchedPercent(resumePoint) : 0;
  const labelParts = [
    state.title,
    video.durationMs && formatClockTime(video.durationMs),
    state.sizeText,
    state.formatName,
    notice && t(`library.tile.${notice}`),
    isPlaying && t("library.tile.playing"),
    percent > 0 && t("library.tile.watched", { percent }),
    selectionNumber && t("library.selectionNumber", { number: selectionNumber }),
  ];
  return labelParts.filter(Boolean).join(", ");
}
