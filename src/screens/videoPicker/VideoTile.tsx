import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import { ThumbnailButton } from "../../components/library/ThumbnailButton";
import { Tappable } from "../../components/Tappable";
import type { IndexedVideo } from "../../features/library/videoQuery";
import {
  getTileLabel,
  TileStateProvider,
  useDerivedTileState,
  type TileInput,
  type TileState,
} from "./tileState";
import { VideoTileContent } from "./VideoTileContent";

interface VideoTileProps extends TileInput {
  onPress(video: IndexedVideo): void;
  onLongPress(video: IndexedVideo): void;
  onShowDetails(video: IndexedVideo): void;
}

/**
 * A search or sort gives each mounted tile another video. The content and the press handlers
 * update at once. The accessible name and the details button follow in a deferred render.
 */
export const VideoTile = memo(function VideoTile(props: VideoTileProps) {
  const { video, selectionNumber, onPress, onLongPress, onShowDetails } = props;
  const state = useDerivedTileState(props);
  const deferredState = useDeferredValue<TileState | null>(state, null);
  const handlePress = useLatestCallback(() => onPress(video));
  const handleLongPress = useLatestCallback(() => onLongPress(video));
  const handleShowDetails = useLatestCallback(() => onShowDetails(video));
  const isSelecting = selectionNumber !== undefined;
  return (
    <TileStateProvider value={state}>
      <TileButton
        labelState={deferredState ?? state}
        isSelected={isSelecting ? selectionNumber !== null : undefined}
        onPress={handlePress}
        onLongPress={handleLongPress}
      />
      {deferredState && !isSelecting && (
        <DetailsButton title={deferredState.title} onPress={handleShowDetails} />
      )}
    </TileStateProvider>
  );
});

interface TileButtonProps {
  labelState: TileState;
  /** Undefined outside select mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

const TileButton = memo(function TileButton(props: TileButtonProps) {
  const { labelState, isSelected, onPress, onLongPress } = props;
  const { t } = useTranslation();
  return (
    <Tappable
      testID="video-tile"
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={getTileLabel(t, labelState)}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <VideoTileContent />
    </Tappable>
  );
});

const DetailsButton = memo(function DetailsButton(props: { title: string; onPress(): void }) {
  const { title, onPress } = props;
  const { t } = useTranslation();
  return (
    <ThumbnailButton
      icon="ellipsis-horizontal"
      label={t("library.tile.details", { title })}
      onPress={onPress}
    />
  );
});
