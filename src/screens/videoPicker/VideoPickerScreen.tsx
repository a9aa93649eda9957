import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { PermissionGate } from "../../components/library/PermissionGate";
import { MiniBar } from "../../components/miniBar/MiniBar";
import { Page, PageFooter } from "../../components/Page";
import { useLibrary } from "../../features/library/context";
import { useFormatters } from "../../i18n/useFormatters";
import { useStore } from "../../shared/react/useStore";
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
  const isLibraryEmpty = useStore(
    useLibrary().videos.getIndex(),
    ({ status, assets }) => status !== "loading" && assets.length === 0,
  );
  const [searchText, setSearchText] = useState("");
  return (
    <>
      {!isLibraryEmpty && (
        <>
          <SearchField text={searchText} onChange={setSearchText} />
          <FilterBar />
        </>
      )}
      <VideoGrid
        searchText={searchText}
        selectMode={selectMode}
        onClearSearch={() => setSearchText("")}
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
