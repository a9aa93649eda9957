import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MediaThumbnail } from "../../components/library/MediaThumbnail";
import { createThemedStyles, radius } from "../../components/theme";
import type { MediaAsset } from "../../features/library/types";

const ASPECT_RATIO = 16 / 9;

/** 16:9 where there is room. On a short screen it is cropped, so the controls stay in view. */
export function Artwork({ video }: { video: MediaAsset }) {
  const styles = useStyles();
  const [maxHeight, setMaxHeight] = useState<number>();
  return (
    <View
      onLayout={({ nativeEvent }) => setMaxHeight(nativeEvent.layout.width / ASPECT_RATIO)}
      style={[styles.frame, { maxHeight }]}
    >
      <MediaThumbnail asset={video} style={[StyleSheet.absoluteFill, styles.picture]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    // Takes the free height ahead of its siblings, until `maxHeight` stops it.
    flexGrow: 100,
    minHeight: 72,
    borderRadius: radius.xl,
    boxShadow: `0 10px 24px ${palette.shadow}`,
  },
  picture: { borderRadius: radius.xl },
}));
