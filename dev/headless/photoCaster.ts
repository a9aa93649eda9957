import { createPhotoCaster } from "../../src/features/photos/photoCaster";
import { createSharpPhotoConverter } from "../host/photoConverter";
import type { HeadlessApp } from "./headlessApp";

/** Separate from the headless app, so that the probe does not load the image library. */
export function createHeadlessPhotoCaster(app: HeadlessApp) {
  const photoConverter = createSharpPhotoConverter(app.mediaLibrary);
  return createPhotoCaster({ ...app, connector: app.deviceManager, photoConverter });
}
