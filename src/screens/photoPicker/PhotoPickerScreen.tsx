import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../components/ActionButton";
import { PermissionGate } from "../../components/library/PermissionGate";
import { MiniBar } from "../../components/miniBar/MiniBar";
import { Page, PageFooter } from "../../components/Page";
import { BackButton, PageHeader } from "../../components/PageHeader";
import { TextButton } from "../../components/TextButton";
import { createSelection, type Selection } from "../../features/library/selection";
import { usePhotoCaster } from "../../features/photos/context";
import { MAX_PHOTO_COUNT } from "../../features/photos/photoCaster";
import { useStore } from "../../shared/react/useStore";
import { useConnectTvToast } from "../useConnectTvToast";
import { PhotoGrid } from "./PhotoGrid";

export function PhotoPickerScreen() {
  const [selection] = useState(() => createSelection(MAX_PHOTO_COUNT));
  return (
    <Page
      header={<SelectionHeader selection={selection} />}
      footer={<SelectionFooter selection={selection} />}
    >
      <PermissionGate type="photo">
        <PhotoGrid selection={selection} />
      </PermissionGate>
    </Page>
  );
}

function SelectionHeader({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const count = useStore(selection).length;
  return (
    <PageHeader
      title={count > 0 ? t("library.selectedCount", { count }) : t("photos.picker.title")}
      left={<BackButton />}
      right={
        count > 0 && <TextButton label={t("library.clearSelection")} onPress={selection.clear} />
      }
    />
  );
}

function SelectionFooter({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showConnectTvToast = useConnectTvToast();
  const { castPhotos } = usePhotoCaster();
  const photos = useStore(selection);
  if (photos.length === 0) return <MiniBar safeArea />;

  function castSelection() {
    if (castPhotos(photos)) navigation.navigate("PhotoViewer");
    else showConnectTvToast(t("photos.picker.noTv"));
  }

  return (
    <PageFooter raised>
      <ActionButton
        icon="tv"
        label={t("photos.picker.cast", { count: photos.length })}
        onPress={castSelection}
      />
    </PageFooter>
  );
}
