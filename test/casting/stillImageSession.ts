import type { MediaRequest } from "../../src/features/casting/sessionDriver";
import { sleep } from "../../src/shared/async";
import type { TvMedia } from "../../src/tv/types";
import { createMediaLink } from "./fakeServices";
import type { CastingHarness } from "./harness";

const PREPARATION_MS = 200;
const FILE = {
  urlPath: "/image.jpg",
  filePath: "/cache/image.jpg",
  mimeType: "image/jpeg",
  headers: {},
};

/** Starts the smallest session kind that acquires something of its own. */
export function startStillImageSession({ engine }: CastingHarness) {
  const files = [FILE];
  return engine.startSession(
    { kind: "photo", link: createMediaLink("mediaRenderer") },
    (controls) => {
      const driver = {
        controls,
        isHoldingResources: false,
        getNotification: () => ({ title: "Casting", description: "Image" }),
        async prepareMedia({ serveFiles }: MediaRequest): Promise<TvMedia> {
          await sleep(PREPARATION_MS);
          driver.isHoldingResources = true;
          return {
            kind: "photo",
            url: (await serveFiles(files)) + FILE.urlPath,
            mimeType: FILE.mimeType,
            title: "Image",
            durationMs: null,
            sizeBytes: null,
            startPositionMs: 0,
          };
        },
        onStatus: () => controls.dispatch({ type: "playing" }),
        async release() {
          driver.isHoldingResources = false;
        },
      };
      return driver;
    },
  );
}
