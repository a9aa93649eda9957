import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { RoundButton } from "../../components/RoundButton";
import { space } from "../../components/theme";
import { useLibrary } from "../../features/library/context";
import { getMediaTitle } from "../../features/library/mediaFormat";
import type { MediaAsset } from "../../features/library/types";

const PAGE_ANIMATION = { duration: 220 };
const DRAG_SLOP = 10;
/** A release is projected this far ahead, so that a short, fast flick turns the page too. */
const FLING_PROJECTION_SECONDS = 0.25;
/** The fraction of the width that a swipe must cover. */
const PAGE_TURN_THRESHOLD = 0.25;

export interface PhotoListProps {
  photos: readonly MediaAsset[];
  currentIndex: number;
  onSelect(index: number): void;
}

/** Mounts only the current photo and its two neighbours. */
export function PhotoPager({ photos, currentIndex, onSelect }: PhotoListProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  /** In pages; fractional during a swipe. */
  const scrollPosition = useSharedValue(currentIndex);
  const lastIndex = photos.length - 1;

  useEffect(() => {
    const isAdjacent = Math.abs(scrollPosition.get() - currentIndex) < 2;
    scrollPosition.set(isAdjacent ? withTiming(currentIndex, PAGE_ANIMATION) : currentIndex);
  }, [currentIndex, scrollPosition]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationX }) => {
      scrollPosition.set(clamp(currentIndex - translationX / width, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const pageDelta = -(translationX + velocityX * FLING_PROJECTION_SECONDS) / width;
      // Android's back gesture begins as a swipe and then cancels it.
      const turnsPage = isCompleted && Math.abs(pageDelta) > PAGE_TURN_THRESHOLD;
      const step = turnsPage ? Math.sign(pageDelta) : 0;
      const targetIndex = clamp(currentIndex + step, 0, lastIndex);
      scrollPosition.set(withTiming(targetIndex, PAGE_ANIMATION));
      scheduleOnRN(onSelect, targetIndex);
    });

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={swipeGesture}>
        <View testID="photo-pager" collapsable={false} style={StyleSheet.absoluteFill}>
          {photos.map(
            (photo, index) =>
              width > 0 &&
              Math.abs(index - currentIndex) <= 1 && (
                <PhotoPage
                  key={photo.id}
                  photo={photo}
                  index={index}
                  width={width}
                  isCurrent={index === currentIndex}
                  scrollPosition={scrollPosition}
                />
              ),
          )}
        </View>
      </GestureDetector>
      <RoundButton
        icon="chevron-back"
        fill="imageScrim"
        label={t("playback.previous")}
        disabled={currentIndex === 0}
        onPress={() => onSelect(currentIndex - 1)}
      />
      <RoundButton
        icon="chevron-forward"
        fill="imageScrim"
        label={t("playback.next")}
        disabled={currentIndex === lastIndex}
        onPress={() => onSelect(currentIndex + 1)}
      />
    </View>
  );
}

interface PhotoPageProps {
  photo: MediaAsset;
  index: number;
  width: number;
  isCurrent: boolean;
  scrollPosition: SharedValue<number>;
}

function PhotoPage({ photo, index, width, isCurrent, scrollPosition }: PhotoPageProps) {
  const { getPhotoUri } = useLibrary();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollPosition.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      <Image
        source={getPhotoUri(photo)}
        accessibilityLabel={getMediaTitle(photo.fileName)}
        contentFit="contain"
        cachePolicy="memory"
        style={styles.image}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.sm,
    overflow: "hidden",
  },
  image: { flex: 1, pointerEvents: "none" },
});
