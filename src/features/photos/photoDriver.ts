import { i18n } from "../../i18n/instance";
import { waitForAbort } from "../../shared/async";
import type { TvMedia } from "../../tv/types";
import type { MediaRequest, SessionControls, SessionDriver } from "../casting/sessionDriver";
import { SessionError } from "../casting/sessionError";
import { getCurrentTitle } from "../casting/sessionText";
import { createPhotoCopies, type PhotoCopies, type PhotoCopyServices } from "./photoCopies";

export interface PhotoDriver extends SessionDriver {
  showPhoto(index: number): void;
  /** Moves to the next readable photo, from the last to the first. */
  advanceSlideshow(): void;
}

/** The photo session kind. `onSkipped` receives the title of a photo that cannot be decoded. */
export function createPhotoDriver(
  services: PhotoCopyServices,
  controls: SessionControls,
  onSkipped: (title: string) => void,
): PhotoDriver {
  const unreadableIndexes = new Set<number>();
  let copies: PhotoCopies | null = null;
  let direction: 1 | -1 = 1;

  /** The nearest other photo in the direction of travel that is not known to be unreadable. */
  function findNextIndex(): number | null {
    const { items, currentIndex } = controls.getSession();
    for (let distance = 1; distance < items.length; distance += 1) {
      const index = (currentIndex + direction * distance + items.length) % items.length;
      if (!unreadableIndexes.has(index)) return index;
    }
    return null;
  }

  /** The new load supersedes the current one. With no photo left, the current one fails. */
  function skipCurrentPhoto(title: string) {
    unreadableIndexes.add(controls.getSession().currentIndex);
    const nextIndex = findNextIndex();
    if (nextIndex === null) return;
    onSkipped(title);
    controls.loadItem(nextIndex);
  }

  async function prepareMedia({ session, signal, serveFiles }: MediaRequest): Promise<TvMedia> {
    copies ??= await createPhotoCopies(services, session.items);
    const title = getCurrentTitle(session) ?? "";
    const [origin, file] = await Promise.all([
      serveFiles(copies.files),
      Promise.race([copies.getCopy(session.currentIndex, signal), waitForAbort(signal)]),
    ]);
    if (!file) {
      if (!signal.aborted) skipCurrentPhoto(title);
      throw new SessionError("photoUnreadable");
    }

    const nextIndex = findNextIndex();
    if (nextIndex !== null) void copies.getCopy(nextIndex, signal);
    return {
      kind: "photo",
      url: origin + file.urlPath,
      mimeType: file.mimeType,
      title,
      durationMs: null,
      sizeBytes: null,
      startPositionMs: 0,
    };
  }

  return {
    prepareMedia,
    getNotification: ({ tvName, items }) => ({
      title: i18n.t("playback.notificationTitle", { tv: tvName }),
      description: i18n.t("library.photo.count", { count: items.length }),
    }),
    onStatus({ state }) {
      // Renderers report a displayed photo as playing, paused or stopped.
      if (state === "failed") controls.fail("mediaRejected");
      else if (state === "playerClosed") controls.end("stoppedOnTv");
      else if (state !== "loading") controls.dispatch({ type: "playing" });
    },
    async release() {
      copies = null;
      unreadableIndexes.clear();
      await services.photoConverter.deleteOutputDirectory();
    },
    showPhoto(index) {
      const { items, currentIndex } = controls.getSession();
      if (!(index in items) || index === currentIndex) return;
      direction = index > currentIndex ? 1 : -1;
      controls.loadItem(index);
    },
    advanceSlideshow() {
      direction = 1;
      const nextIndex = findNextIndex();
      if (nextIndex !== null) controls.loadItem(nextIndex);
    },
  };
}
