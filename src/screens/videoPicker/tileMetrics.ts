import type { GridMetrics } from "../../components/library/gridContext";
import { space, textStyles } from "../../components/theme/tokens";

export const THUMBNAIL_ASPECT_RATIO = 16 / 10;
export const CAPTION_MARGIN = 7;
export const MAX_CAPTION_FONT_SCALE = 2;

const MIN_TILE_WIDTH = 150;
/** From this width, tiles grow as well as multiply. */
const TABLET_WIDTH = 600;
const MIN_TABLET_TILE_WIDTH = 170;
const LARGE_FONT_SCALE = 1.2;
export const TILE_GAP = 14;
const CAPTION_HEIGHT = textStyles.label.lineHeight + textStyles.detail.lineHeight;

/** Large text gets fewer columns, so that the captions still fit. */
export function getVideoGridMetrics(width: number, fontScale: number): GridMetrics {
  const captionScale = Math.min(Math.max(fontScale, 1), MAX_CAPTION_FONT_SCALE);
  const baseTileWidth = width < TABLET_WIDTH ? MIN_TILE_WIDTH : MIN_TABLET_TILE_WIDTH;
  const minTileWidth =
    captionScale > LARGE_FONT_SCALE ? baseTileWidth * captionScale : baseTileWidth;
  const usableWidth = width - 2 * space.gutter + TILE_GAP;
  const columnCount = Math.max(Math.floor(usableWidth / (minTileWidth + TILE_GAP)), 1);
  const tileWidth = usableWidth / columnCount - TILE_GAP;
  const captionHeight = CAPTION_MARGIN + CAPTION_HEIGHT * captionScale;
  return {
    columnCount,
    tileWidth,
    rowHeight: Math.round(tileWidth / THUMBNAIL_ASPECT_RATIO + captionHeight + TILE_GAP),
    columnGap: TILE_GAP,
    paddingHorizontal: space.gutter,
  };
}
