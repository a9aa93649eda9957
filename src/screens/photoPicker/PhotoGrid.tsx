import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { AlbumChip } from "../../components/library/AlbumChip";
import { EmptyLibraryMessage } from "../../components/library/EmptyLibraryMessage";
import { LimitedAccessBanner } from "../../components/library/LimitedAccessBanner";
import { MediaGrid } from "../../components/library/MediaGrid";
import type { GridMetrics } from "../../components/library/gridContext";
import { StatusMessage } from "../../components/StatusMessage";
import { TextButton } from "../../components/TextButton";
import { space } from "../../components/theme";
import { useToaster } from "../../components/Toast";
import { useLibrary } from "../../features/library/context";
import { useAssetIndex } from "../../features/library/hooks";
import type { Selection } from "../../features/library/selection";
import type { MediaAlbum, MediaAsset } from "../../features/library/types";
import { MAX_PHOTO_COUNT } from "../../features/photos/photoCaster";
import { PhotoTile, PhotoTileSkeleton } from "./PhotoTile";

const TILE_GAP = 2;
const MIN_TILE_WIDTH = 116;
const MIN_COLUMN_COUNT = 3;

function getPhotoGridMetrics(width: number): GridMetrics {
  const columnCount = Math.max(Math.floor(width / MIN_TILE_WIDTH), MIN_COLUMN_COUNT);
  const rowHeight = (width + TILE_GAP) / columnCount;
  const tileWidth = rowHeight - TILE_GAP;
  return { columnCount, tileWidth, rowHeight, columnGap: TILE_GAP, paddingHorizontal: 0 };
}

export function PhotoGrid({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const { showToast } = useToaster();
  const catalog = useLibrary().photos;
  const [album, setAlbum] = useState<MediaAlbum | null>(null);
  const { status, assets } = useAssetIndex(catalog, album?.id);
  const isLoading = status === "loading";
  const limit = MAX_PHOTO_COUNT;

  const renderTile = useCallback(
    (photo: MediaAsset) => <PhotoTile photo={photo} selection={selection} />,
    [selection],
  );

  function selectAllPhotos() {
    selection.selectAssets(assets);
    if (assets.length > limit) showToast(t("photos.picker.firstSelected", { limit }));
  }

  const summary = (
    <View style={styles.summary}>
      <LimitedAccessBanner type="photo" />
      <AppText variant="detail" color="mutedText">
        {isLoading ? t("library.counting") : t("library.photo.count", { count: assets.length })}
        {` · ${t("photos.picker.hint", { limit })}`}
      </AppText>
    </View>
  );
  const emptyMessage =
    album && status !== "failed" ? (
      <StatusMessage
        icon="images-outline"
        title={t("photos.picker.emptyAlbum")}
        action={{ label: t("photos.picker.showAll"), onPress: () => setAlbum(null) }}
      />
    ) : (
      <EmptyLibraryMessage type="photo" hasFailed={status === "failed"} />
    );

  return (
    <>
      {(isLoading || album !== null || assets.length > 0) && (
        <View style={styles.toolbar}>
          <AlbumChip catalog={catalog} selectedAlbum={album} onSelect={setAlbum} />
          <TextButton
            variant="label"
            label={t("photos.picker.selectAll")}
            disabled={isLoading ? assets.length <= limit : assets.length === 0}
            onPress={selectAllPhotos}
          />
        </View>
      )}
      <MediaGrid
        assets={assets}
        isLoading={isLoading}
        hasMonthHeadings={false}
        scrollResetKey={album?.id}
        getMetrics={getPhotoGridMetrics}
        renderTile={renderTile}
        skeletonTile={<PhotoTileSkeleton />}
        header={summary}
        emptyMessage={emptyMessage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: space.gutter,
    paddingRight: space.gutter - space.sm,
    paddingVertical: space.sm,
  },
  summary: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: 10 },
});
