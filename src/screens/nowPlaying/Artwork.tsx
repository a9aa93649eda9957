import { useState } from "react";
import { View } from "react-native";

import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { createThemedStyles, radius } from "../../components/theme";
import type { MediaAsset } from "../../features/library/types";

const ASPECT_RATIO = 16 / 9;

/** Full width where there is room. On a short screen it shrinks, so the controls stay in view. */
export function Artwork({ video }: { video: MediaAsset }) {
  const styles = useStyles();
  const [maxHeight, setMaxHeight] = useState<number>();
  return (
    <View
      onLayout={({ nativeEvent }) => setMaxHeight(nativeEvent.layout.width / ASPECT_RATIO)}
      style={[styles.frame, { maxHeight }]}
    >
      <MediaThumbnail asset={video} style={styles.picture} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Takes the free height ahead of its siblings, until `maxHeight` stops it.
  frame: { flexGrow: 100, minHeight: 72, alignItems: "center" },
  picture: {
    position: "absolute",
    height: "100%",
    aspectRatio: ASPECT_RATIO,
    borderRadius: radius.xl,
    boxShadow: `0 10px 24px ${palette.shadow}`,
  },
}));
