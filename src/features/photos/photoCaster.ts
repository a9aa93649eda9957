import { ignoreError } from "../../shared/async";
import { createEmitter, type Subscribable } from "../../shared/emitter";
import type { CastEngine } from "../casting/types";
import { getMediaLinks, selectMediaRoute } from "../devices/mediaRoute";
import type { TvConnector } from "../devices/types";
import type { MediaAsset } from "../library/types";
import { PHOTO_MIME_TYPE, type PhotoCopyServices } from "./photoCopies";
import { createPhotoDriver, type PhotoDriver } from "./photoDriver";
import { createSlideshow, type Slideshow } from "./slideshow";

export const MAX_PHOTO_COUNT = 100;

interface PhotoCasterOptions extends PhotoCopyServices {
  engine: Pick<CastEngine, "session" | "startSession">;
  connector: Pick<TvConnector, "connection">;
}

export interface PhotoCaster {
  slideshow: Slideshow;
  /** Emits the title of each photo that is skipped because it cannot be decoded. */
  skippedPhotos: Subscribable<string>;
  /** False when no TV that shows photos is connected. Later failures show in the session. */
  castPhotos(photos: readonly MediaAsset[]): boolean;
  /** Does nothing for an index outside the session's photos. */
  showPhoto(index: number): void;
}

export function createPhotoCaster(options: PhotoCasterOptions): PhotoCaster {
  const { engine, connector, photoConverter } = options;
  const skippedPhotos = createEmitter<string>();
  let driver: PhotoDriver | null = null;

  // Removes the copies of a session that a crash cut short.
  photoConverter.deleteOutputDirectory().catch(ignoreError);

  return {
    slideshow: createSlideshow(engine.session, () => driver?.advanceSlideshow()),
    skippedPhotos,
    showPhoto: (index) => driver?.showPhoto(index),
    castPhotos(photos) {
      const connection = connector.connection.getState();
      const links = connection ? getMediaLinks(connection, "photo") : [];
      const route = selectMediaRoute(links, PHOTO_MIME_TYPE);
      if (!route) return false;
      driver = engine.startSession({ kind: "photo", link: route.link, items: photos }, (controls) =>
        createPhotoDriver(options, controls, skippedPhotos.emit),
      );
      return true;
    },
  };
}
