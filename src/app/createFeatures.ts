import { startInterstitialRule } from "../features/ads/interstitialRule";
import { createCasting } from "../features/casting/createCasting";
import { createDeviceManager } from "../features/devices/deviceManager";
import { createLibrary } from "../features/library/createLibrary";
import { createMirrorController } from "../features/mirror/controller";
import { createPhotoCaster } from "../features/photos/photoCaster";
import { createRemoteController } from "../features/remote/remoteController";
import { createSettingsStore } from "../features/settings/storage";
import { openDatabase } from "../shared/storage/database";
import type { Services } from "./services";

/** The composition root: builds every feature from the injected services. */
export async function createFeatures(services: Services) {
  const database = await openDatabase(services.storage);
  const settings = createSettingsStore(database);
  const deviceManager = createDeviceManager({ ...services, database, settings });
  const dependencies = { ...services, database, settings, connector: deviceManager };

  const library = createLibrary(dependencies);
  const casting = createCasting(dependencies);
  const { engine } = casting;
  const photos = createPhotoCaster({ ...dependencies, engine });
  const remote = createRemoteController({ ...dependencies, casting });
  const mirror = services.mirror
    ? createMirrorController({ ...dependencies, services: services.mirror, engine })
    : null;
  if (services.adSlot) startInterstitialRule({ ...dependencies, adSlot: services.adSlot, engine });

  // The first scan makes the system ask for local network access, which onboarding explains first.
  if (settings.getState().onboardingDone) deviceManager.start();
  settings.subscribe((current, previous) => {
    if (current.onboardingDone && !previous.onboardingDone) deviceManager.start();
  });

  return { database, settings, deviceManager, library, casting, photos, remote, mirror };
}

export type Features = Awaited<ReturnType<typeof createFeatures>>;
