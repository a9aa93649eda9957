import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Sheet } from "../../components/Sheet";
import { TextButton } from "../../components/TextButton";
import { space } from "../../components/theme";
import { useCasting } from "../../features/casting/context";
import type { VideoQueue } from "../../features/casting/video/videoQueue";
import { QUEUE_ROW_HEIGHT, QueueRow } from "./QueueRow";

const VISIBLE_ROW_COUNT = 7;

function getRowLayout(_: unknown, index: number) {
  return { index, length: QUEUE_ROW_HEIGHT, offset: index * QUEUE_ROW_HEIGHT };
}

/** One row above the current video, or the first whole row when the list is at its end. */
function getFirstVisibleIndex({ items, currentIndex }: VideoQueue): number {
  return Math.max(Math.min(currentIndex - 1, items.length - VISIBLE_ROW_COUNT + 1), 0);
}

export function QueueSheet({ queue, onClose }: { queue: VideoQueue; onClose(): void }) {
  const { t } = useTranslation();
  const { videos } = useCasting();
  const [isEditing, setIsEditing] = useState(false);
  const [initialIndex] = useState(getFirstVisibleIndex(queue));

  function playVideo(index: number) {
    videos.skipToIndex(index);
    onClose();
  }

  return (
    <Sheet title={t("playback.queue.title")} scrollable={false} onClose={onClose}>
      <View style={styles.toolbar}>
        <AppText variant="detail" color="mutedText" style={styles.hint}>
          {t(queue.autoAdvance ? "playback.queue.automatic" : "playback.queue.manual")}
        </AppText>
        <TextButton
          variant="label"
          label={t(isEditing ? "playback.queue.done" : "playback.queue.edit")}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      <FlatList
        data={queue.items}
        keyExtractor={({ id }) => id}
        getItemLayout={getRowLayout}
        initialScrollIndex={Math.min(initialIndex, queue.items.length - 1)}
        renderItem={({ item, index }) => (
          <QueueRow
            video={item}
            index={index}
            queue={queue}
            isEditing={isEditing}
            onPress={() => playVideo(index)}
          />
        )}
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -space.sm,
    marginBottom: -space.sm,
  },
  hint: { flex: 1 },
  list: {
    flexGrow: 0,
    // The last row is cut in half to show that the list scrolls.
    maxHeight: (VISIBLE_ROW_COUNT - 0.5) * QUEUE_ROW_HEIGHT,
    marginHorizontal: -space.sm,
  },
});
