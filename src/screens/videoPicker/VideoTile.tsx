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
 * follow at once; the buttons re-render only for their accessible names, which can wait for the paint.
 */
export const VideoTile = memo(function VideoTile(props: VideoTileProps) {
  const { video, selectionNumber, onPress, onLongPress, onShowDetails } = props;
  const state = useDerivedTileState(props);
  const deferredState = useDeferredValue(state);
  const handlePress = useLatestCallback(() => onPress(video));
  const handleLongPress = useLatestCallback(() => onLongPress(video));
  const handleShowDetails = useLatestCallback(() => onShowDetails(video));
  return (
    <TileStateProvider value={state}>
      <TileButtons
        labelState={deferredState}
        selectionNumber={selectionNumber}
        onPress={handlePress}
        onLongPress={handleLongPress}
        onShowDetails={handleShowDetails}
      />
    </TileStateProvider>
  );
});

interface TileButtonsProps extends Pick<TileInput, "selectionNumber"> {
  labelState: TileState;
  onPress(): void;
  onLongPress(): void;
  onShowDetails(): void;
}

const TileButtons = memo(function TileButtons(props: TileButtonsProps) {
  const { labelState, selectionNumber, onPress, onLongPress, onShowDetails } = props;
  const { t } = useTranslation();
  const isSelecting = selectionNumber !== undefined;
  return (
    <>
      <Tappable
        testID="video-tile"
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelecting ? selectionNumber !== null : undefined}
        aria-label={getTileLabel(t, labelState)}
        onPress={onPress}
        onLongPress={onLongPress}
      >
        <VideoTileContent />
      </Tappable>
      {!isSelecting && (
        <ThumbnailButton
          icon="ellipsis-horizontal"
          label={t("library.tile.details", { title: labelState.title })}
          onPress={onShowDetails}
        />
      )}
    </>
  );
});
