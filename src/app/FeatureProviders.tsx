import { useEffect, useState, type PropsWithChildren } from "react";

import { createToaster, ToasterProvider } from "../components/Toast";
import { AdSlotProvider } from "../features/ads/context";
import { CastingProvider } from "../features/casting/context";
import { DeviceManagerProvider } from "../features/devices/context";
import { LibraryProvider } from "../features/library/context";
import { MirrorProvider } from "../features/mirror/context";
import { PhotoCasterProvider } from "../features/photos/context";
import { RemoteProvider } from "../features/remote/context";
import { SettingsStoreProvider } from "../features/settings/context";
import { i18n } from "../i18n/instance";
import { SystemProvider } from "../shared/react/systemContext";
import type { Features } from "./createFeatures";
import type { Services } from "./services";

interface FeatureProvidersProps extends PropsWithChildren {
  services: Services;
  features: Features;
}

export function FeatureProviders({ services, features, children }: FeatureProvidersProps) {
  const [toaster] = useState(createToaster);
  const { writeFailures } = features.database;
  useEffect(
    () => writeFailures.subscribe(() => toaster.showToast(i18n.t("common.saveFailed"))),
    [writeFailures, toaster],
  );
  return (
    <SystemProvider value={services}>
      <ToasterProvider value={toaster}>
        <SettingsStoreProvider value={features.settings}>
          <DeviceManagerProvider value={features.deviceManager}>
            <LibraryProvider value={features.library}>
              <CastingProvider value={features.casting}>
                <PhotoCasterProvider value={features.photos}>
                  <RemoteProvider value={features.remote}>
                    <MirrorProvider value={features.mirror}>
                      <AdSlotProvider value={services.adSlot ?? null}>{children}</AdSlotProvider>
                    </MirrorProvider>
                  </RemoteProvider>
                </PhotoCasterProvider>
              </CastingProvider>
            </LibraryProvider>
          </DeviceManagerProvider>
        </SettingsStoreProvider>
      </ToasterProvider>
    </SystemProvider>
  );
}
