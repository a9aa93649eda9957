import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { MediaCatalog } from "../../features/library/catalog";
import { useAlbumSummaries, useAssetIndex } from "../../features/library/hooks";
import type { MediaAlbum, MediaAsset } from "../../features/library/types";
import { ChoiceRow } from "../ChoiceSheet";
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
  const { data: albums, isPending, isError, refetch } = useAlbumSummaries(catalog);

  function renderRow(album: MediaAlbum | null, cover: MediaAsset | undefined, count?: number) {
    return (
      <ChoiceRow
        title={album?.name ?? t("library.albums.all")}
        detail={
          count === undefined
            ? t("library.counting")
            : t(`library.${catalog.type}.count`, { count })
        }
        leading={
          cover ? (
            <MediaThumbnail asset={cover} style={styles.cover} />
          ) : (
            <View style={styles.cover} />
          )
        }
        isSelected={album?.id === selectedAlbum?.id}
        onPress={() => {
          onSelect(album);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={t("library.albums.title")} scrollable={false} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={t("library.albums.title")}
        data={albums}
        ListHeaderComponent={renderRow(
          null,
          assets[0],
          status === "loading" ? undefined : assets.length,
        )}
        renderItem={({ item: { cover, assetCount, ...album } }) =>
          renderRow(album, cover, assetCount)
        }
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

const useStyles = createThemedStyles((palette) => ({
  // Aligns the covers with the title of the sheet.
  list: { flexGrow: 0, marginHorizontal: -ROW_PADDING },
  cover: { width: 56, height: 56, borderRadius: radius.md, backgroundColor: palette.muted },
  skeleton: { gap: 20 },
  skeletonRow: { flexDirection: "row", alignItems: "center", gap: space.md },
}));
