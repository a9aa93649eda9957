import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { useLibrary } from "../../features/library/context";
import { useCanReadMedia, useMediaPermission } from "../../features/library/hooks";
import type { MediaType } from "../../features/library/types";
import { useSystem } from "../../shared/react/systemContext";
import { PageScrollView } from "../Page";
import { StatusMessage } from "../StatusMessage";
import { MEDIA_ICONS } from "./mediaIcons";

/** Renders `children` once the library can be read, and until then says how to allow that. */
export function PermissionGate({ type, children }: PropsWithChildren<{ type: MediaType }>) {
  const { t } = useTranslation();
  const library = useLibrary();
  const { systemSettings } = useSystem();
  const permission = useMediaPermission(type);
  const canReadMedia = useCanReadMedia(type);

  if (canReadMedia) return children;
  if (permission === null) return null;
  return (
    <PageScrollView>
      {permission === "undetermined" ? (
        <StatusMessage
          icon={MEDIA_ICONS[type]}
          title={t(`library.${type}.requestTitle`)}
          message={t(`library.${type}.requestMessage`)}
          action={{
            label: t("library.allowAccess"),
            onPress: () => void library.requestPermission(type),
          }}
        />
      ) : (
        <StatusMessage
          icon="lock-closed-outline"
          title={t(`library.${type}.deniedTitle`)}
          message={t(`library.${type}.deniedMessage`)}
          action={{
            label: t("common.openSettings"),
            onPress: () => void systemSettings.openAppSettings(),
          }}
        />
      )}
    </PageScrollView>
  );
}
