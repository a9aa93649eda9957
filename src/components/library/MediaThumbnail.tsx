import { Image } from "expo-image";
import { memo, useEffect, useState, type PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useLibrary } from "../../features/library/context";
import { useThumbnailUri } from "../../features/library/hooks";
import type { MediaAsset, MediaType } from "../../features/library/types";
import { Icon } from "../Icon";
import { createThemedStyles } from "../theme";
import { MEDIA_ICONS } from "./mediaIcons";

interface MediaThumbnailProps extends PropsWithChildren {
  asset: MediaAsset;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/**
 * False for the first frame of each `assetId`. Images decode asynchronously anyway, so mounting
 * them need not delay the rest of the screen.
 */
function useIsPictureMounted(assetId: string): boolean {
  const [mountedAssetId, setMountedAssetId] = useState<string | null>(null);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setMountedAssetId(assetId));
    return () => cancelAnimationFrame(frameId);
  }, [assetId]);
  return mountedAssetId === assetId;
}

/** A decorative picture of a video or photo. `children` are drawn over it. */
export const MediaThumbnail = memo(function MediaThumbnail({
  asset,
  style,
  children,
}: MediaThumbnailProps) {
  const styles = useStyles();
  const Picture = asset.type === "video" ? VideoPicture : PhotoPicture;
  const isPictureMounted = useIsPictureMounted(asset.id);
  return (
    <View style={[styles.frame, style]}>
      {isPictureMounted && <Picture key={asset.id} asset={asset} />}
      {children}
    </View>
  );
});

function VideoPicture({ asset }: { asset: MediaAsset }) {
  const { thumbnails } = useLibrary();
  const uri = useThumbnailUri(asset);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === undefined) return null;
  if (uri === null || uri === failedUri) return <FallbackIcon type="video" />;

  const handleError = () => {
    // The system can purge the cache directory at any time, so the file is recreated once.
    if (failedUri === null) thumbnails.invalidate((cachedUri) => cachedUri === uri);
    setFailedUri(uri);
  };
  return <CoverImage uri={uri} onError={handleError} />;
}

function PhotoPicture({ asset }: { asset: MediaAsset }) {
  const { getPhotoUri } = useLibrary();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <FallbackIcon type="photo" />;
  return <CoverImage uri={getPhotoUri(asset)} onError={() => setHasFailed(true)} />;
}

function FallbackIcon({ type }: { type: MediaType }) {
  return <Icon name={MEDIA_ICONS[type]} size={26} color="mutedText" />;
}

function CoverImage({ uri, onError }: { uri: string; onError(): void }) {
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit="cover"
      // The source is already a local file; the disk cache would only duplicate it.
      cachePolicy="memory"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.muted,
  },
}));
