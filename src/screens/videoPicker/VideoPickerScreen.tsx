import { useCallback, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { PermissionGate } from "../../components/library/PermissionGate";
import { MiniBar } from "../../components/miniBar/MiniBar";
import { Page, PageFooter } from "../../components/Page";
import { useFormatters } from "../../i18n/useFormatters";
import { FilterBar } from "./FilterBar";
import { PickerHeader } from "./PickerHeader";
import { SearchField } from "./SearchField";
import { useCastVideos } from "./useCastVideos";
import { useSelectMode, type SelectMode } from "./useSelectMode";
import { VideoGrid } from "./VideoGrid";

export function VideoPickerScreen() {
  const selectMode = useSelectMode();
  return (
    <Page
      header={<PickerHeader selectMode={selectMode} />}
      footer={
        selectMode.isActive ? <CastQueueFooter selectMode={selectMode} /> : <MiniBar safeArea />
      }
    >
      <PermissionGate type="video">
        <VideoBrowser selectMode={selectMode} />
      </PermissionGate>
    </Page>
  );
}

function VideoBrowser({ selectMode }: { selectMode: SelectMode }) {
  const [searchText, setSearchText] = useState("");
  // The field updates on each key press, and the grid follows in an interruptible render.
  const deferredSearchText = useDeferredValue(searchText);
  const clearSearch = useCallback(() => setSearchText(""), []);
  return (
    <>
      <SearchField text={searchText} onChange={setSearchText} />
      <FilterBar />
      <VideoGrid
        searchText={deferredSearchText}
        selectMode={selectMode}
        onClearSearch={clearSearch}
      />
    </>
  );
}

function CastQueueFooter({ selectMode }: { selectMode: SelectMode }) {
  const { t } = useTranslation();
  const { formatTotalTime } = useFormatters();
  const castVideos = useCastVideos();
  const videos = selectMode.selectedVideos;

  function getLabel() {
    if (videos.length === 0) return t("library.picker.selectPrompt");
    const castText = t("library.picker.cast", { count: videos.length });
    const totalMs = videos.reduce((sumMs, video) => sumMs + (video.durationMs ?? 0), 0);
    return totalMs > 0 ? `${castText} · ${formatTotalTime(totalMs)}` : castText;
  }

  function castQueue() {
    if (castVideos({ videos, index: 0, isHandPicked: true })) selectMode.exit();
  }

  return (
    <PageFooter raised>
      <ActionButton
        icon="play"
        label={getLabel()}
        disabled={videos.length === 0}
        onPress={castQueue}
      />
    </PageFooter>
  );
}
