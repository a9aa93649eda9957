import { memo } from "react";
import { View } from "react-native";

import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { useContentWidth } from "../../components/Page";
import { createThemedStyles, radius } from "../../components/theme";
import type { MediaAsset } from "../../features/library/types";

const ASPECT_RATIO = 16 / 9;

/** Full width where there is room. On a short screen it shrinks, so the controls stay in view. */
export const Artwork = memo(function Artwork({ video }: { video: MediaAsset }) {
  const styles = useStyles();
  const maxHeight = useContentWidth() / ASPECT_RATIO;
  return (
    <View style={[styles.frame, { maxHeight }]}>
      <MediaThumbnail asset={video} style={styles.picture} />
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  // Grows to `maxHeight`. The height left over is split between this margin and the controls'.
  frame: { flexGrow: 1, minHeight: 64, marginTop: "auto", alignItems: "center" },
  picture: {
    position: "absolute",
    height: "100%",
    aspectRatio: ASPECT_RATIO,
    borderRadius: radius.xl,
    boxShadow: `0 10px 24px ${palette.shadow}`,
  },
}));
