import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { MediaCatalog } from "../../features/library/catalog";
import { useAlbumAssetCount, useAlbums, useAssetIndex } from "../../features/library/hooks";
import type { MediaAlbum, MediaAsset } from "../../features/library/types";
import { ChoiceRow, type ChoiceRowProps } from "../ChoiceSheet";
import { NoticeBanner } from "../NoticeBanner";
import { Sheet } from "../Sheet";
import { createThemedStyles, radius, space } from "../theme";
import { MediaThumbnail } from "./MediaThumbnail";
import { Skeleton, SkeletonLines } from "./Skeleton";

const ROW_PADDING = 14;

export interface AlbumChoiceProps {
  catalog: MediaCatalog;
  /** Null stands for the whole library. */
  selectedAlbum: MediaAlbum | null;
  onSelect(album: MediaAlbum | null): void;
}

export function AlbumSheet({
  catalog,
  selectedAlbum,
  onSelect,
  onClose,
}: AlbumChoiceProps & { onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, assets } = useAssetIndex(catalog);
  const { data: albums, isPending, isError, refetch } = useAlbums(catalog);

  function getRowProps(album: MediaAlbum | null, cover: MediaAsset | undefined): ChoiceRowProps {
    return {
      title: album?.name ?? t("library.albums.all"),
      leading: cover ? (
        <MediaThumbnail asset={cover} style={styles.cover} />
      ) : (
        <View style={styles.cover} />
      ),
      isSelected: album?.id === selectedAlbum?.id,
      onSelect: () => onSelect(album),
    };
  }

  const totalText =
    status === "loading"
      ? t("library.counting")
      : t(`library.${catalog.type}.count`, { count: assets.length });

  return (
    <Sheet title={t("library.albums.title")} scrollable={false} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={t("library.albums.title")}
        data={albums}
        keyExtractor={({ album }) => album.id}
        ListHeaderComponent={<ChoiceRow {...getRowProps(null, assets[0])} detail={totalText} />}
        renderItem={({ item: { album, cover } }) => (
          <AlbumRow {...getRowProps(album, cover)} catalog={catalog} albumId={album.id} />
        )}
        windowSize={3}
        style={styles.list}
      />
      {isPending && (
        <Skeleton style={styles.skeleton}>
          {[0, 1, 2].map((rowIndex) => (
            <View key={rowIndex} style={styles.skeletonRow}>
              <View style={styles.cover} />
              <SkeletonLines />
            </View>
          ))}
        </Skeleton>
      )}
      {isError && (
        <NoticeBanner
          icon="alert-circle-outline"
          tone="danger"
          title={t("library.albums.failed")}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      )}
    </Sheet>
  );
}

/** Can be chosen while its assets are still being counted. */
function AlbumRow({
  catalog,
  albumId,
  ...rowProps
}: ChoiceRowProps & { catalog: MediaCatalog; albumId: string }) {
  const { t } = useTranslation();
  const { data: count, isError } = useAlbumAssetCount(catalog, albumId);
  const countText =
    count === undefined ? t("library.counting") : t(`library.${catalog.type}.count`, { count });
  return <ChoiceRow {...rowProps} detail={isError ? undefined : countText} />;
}

const useStyles = createThemedStyles((palette) => ({
  // Aligns the covers with the title of the sheet.
  list: { flexGrow: 0, marginHorizontal: -ROW_PADDING },
  cover: { width: 56, height: 56, borderRadius: radius.md, backgroundColor: palette.muted },
  skeleton: { gap: 20 },
  skeletonRow: { flexDirection: "row", alignItems: "center", gap: space.md },
}));
