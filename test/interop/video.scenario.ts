/** Runs on the lab's phone: the shipped code, and a view of the renderer's screen. */
import { createHeadlessApp, type HeadlessApp } from "../../dev/headless/headlessApp";
import { createLanNetwork } from "../../dev/network/lanNetwork";
import { createClip, type ClipOptions } from "./lab/clips";
import { getLabVariable, setLabWifi } from "./lab/environment";

export { readClipPositionMs } from "./lab/clips";
export { killRenderer } from "./lab/environment";
export { readScreenColor } from "./lab/screen";

const phoneAddress = getLabVariable("TVLAB_PHONE_ADDR");
let app: HeadlessApp;

const getDiscoveryKey = () => app.deviceManager.connection.getState()?.links[0]?.discoveryKey ?? "";

export async function connectToRenderer() {
  app = await createHeadlessApp({ network: createLanNetwork(phoneAddress) });
  return app.connectToTv();
}

/** Starts `clips` as a hand-picked queue. */
export async function castClips(clips: ClipOptions[]) {
  const videos = [];
  for (const clip of clips) videos.push(await app.mediaLibrary.addFile(await createClip(clip)));
  app.videos.castVideos({ videos, index: 0, isHandPicked: true, fromStart: true });
}

export function setWifi(isEnabled: boolean) {
  setLabWifi(isEnabled);
  app.wifi.setState({ address: isEnabled ? phoneAddress : null, networkName: null });
}

export const pauseVideo = () => app.videos.pause();
export const resumeVideo = () => app.videos.play();
export const seekTo = (positionMs: number) => app.videos.seekTo(positionMs);
export const skipToNext = () => app.videos.skipToNext();
export const retrySession = () => app.engine.retry();
export const stopSession = () => app.engine.stop();
export const setVolume = (level: number) => app.gateway.setVolume(getDiscoveryKey(), level);

export const getVolumeLevel = async () => (await app.gateway.getVolume(getDiscoveryKey())).level;
export const getTransportStatus = () => app.gateway.position(getDiscoveryKey());
export const getSession = () => app.engine.session.getState();
export const getLastSession = () => app.history.getSessions()[0];
export const getTvs = () => app.deviceManager.tvs.getState();
