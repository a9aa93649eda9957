/**
 * Search and sort over the whole video index. On Hermes, `normalize`, `localeCompare` and
 * `Intl.Collator` call into native code, so each name is reduced once to keys that plain string
 * operations can compare.
 */
import { getFileExtension, getMediaTitle, getVideoMimeType } from "./mediaFormat";
import type { MediaAsset } from "./types";

export const VIDEO_SORT_ORDERS = ["newest", "oldest", "name", "longest"] as const;
export type VideoSortOrder = (typeof VIDEO_SORT_ORDERS)[number];

export interface IndexedVideo extends MediaAsset {
  extension: string;
  mimeType: string;
  searchKey: string;
  nameSortKey: string;
}

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TERM_SEPARATOR_PATTERN = /[\s._]+/;

/** Characters that Unicode does not decompose. iOS keyboards type the curly quotes by default. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(Object.keys(CHARACTER_REPLACEMENTS).join("|"), "g");

function foldCaseAndAccents(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(REPLACED_CHARACTER_PATTERN, (match) => CHARACTER_REPLACEMENTS[match] ?? match);
}

/** Prefixes each number with its digit count, so that "2" sorts before "10". */
function createNaturalSortKey(text: string): string {
  return text.replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(3, "0") + digits,
  );
}

export function indexVideo(asset: MediaAsset): IndexedVideo {
  const searchKey = foldCaseAndAccents(getMediaTitle(asset.fileName));
  // A literal with every field is allocated in one step, unlike a spread followed by more fields.
  return {
    id: asset.id,
    type: asset.type,
    fileName: asset.fileName,
    width: asset.width,
    height: asset.height,
    durationMs: asset.durationMs,
    createdAt: asset.createdAt,
    extension: getFileExtension(asset.fileName),
    mimeType: getVideoMimeType(asset.fileName),
    searchKey,
    nameSortKey: createNaturalSortKey(searchKey),
  };
}

function compareNames(first: IndexedVideo, second: IndexedVideo): number {
  if (first.nameSortKey < second.nameSortKey) return -1;
  return first.nameSortKey === second.nameSortKey ? 0 : 1;
}

/** `videos` must be newest first. Videos without the date or duration to sort by come last. */
export function sortVideos(
  videos: readonly IndexedVideo[],
  sortOrder: VideoSortOrder,
): readonly IndexedVideo[] {
  if (sortOrder === "name") return videos.slice().sort(compareNames);
  if (sortOrder === "longest") {
    return videos
      .slice()
      .sort((first, second) => (second.durationMs ?? 0) - (first.durationMs ?? 0));
  }
  const datedVideos = videos.filter((video) => video.createdAt !== null);
  if (sortOrder === "oldest") datedVideos.reverse();
  return datedVideos.concat(videos.filter((video) => video.createdAt === null));
}

interface SortResult {
  sortOrder: VideoSortOrder;
  sortedVideos: readonly IndexedVideo[];
}

const lastSortResults = new WeakMap<readonly IndexedVideo[], SortResult>();

/** `sortVideos`, memoised for the last `sortOrder` of each `videos` array. */
export function getSortedVideos(
  videos: readonly IndexedVideo[],
  sortOrder: VideoSortOrder,
): readonly IndexedVideo[] {
  const lastResult = lastSortResults.get(videos);
  if (lastResult?.sortOrder === sortOrder) return lastResult.sortedVideos;
  const sortedVideos = sortVideos(videos, sortOrder);
  lastSortResults.set(videos, { sortOrder, sortedVideos });
  return sortedVideos;
}

/** Keeps the videos for which every term of `searchText` is in the title or is the extension. */
export function searchVideos(
  videos: readonly IndexedVideo[],
  searchText: string,
): readonly IndexedVideo[] {
  let matches = videos;
  for (const term of foldCaseAndAccents(searchText).split(TERM_SEPARATOR_PATTERN)) {
    if (term === "") continue;
    matches = matches.filter((video) => video.searchKey.includes(term) || video.extension === term);
  }
  return matches;
}
