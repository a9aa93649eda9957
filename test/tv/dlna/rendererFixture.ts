import type { DlnaQuirks } from "../../../dev/tv/dlna/quirks";
import type { TvMedia } from "../../../src/tv/types";
import { createGatewayFixture } from "../gateway/gatewayFixture";
import { startMediaServer } from "../socket/support/media";

export const VIDEO_DURATION_MS = 7_200_000;

/** Finds and connects one simulated renderer. */
export async function connectRenderer(quirks: DlnaQuirks = {}, maxVolume?: number) {
  const fixture = createGatewayFixture();
  const { gateway } = fixture;
  const { tv, renderer } = await fixture.addRenderer(quirks, { maxVolume });
  const origin = await startMediaServer();
  const device = await fixture.findDevice();
  const key = device.discoveryKey;
  const connectResult = await gateway.connect(device, null);

  async function playVideo(name = "film", changes: Partial<TvMedia> = {}) {
    await gateway.setMedia(key, {
      kind: "video",
      url: `${origin}/${name}`,
      mimeType: "video/mp4",
      title: name,
      durationMs: VIDEO_DURATION_MS,
      sizeBytes: null,
      startPositionMs: 0,
      ...changes,
    });
    await gateway.play(key);
  }

  return {
    ...fixture,
    tv,
    renderer,
    quirks,
    device,
    key,
    origin,
    connectResult,
    playVideo,
    showPhoto: (name: string) =>
      playVideo(name, { kind: "photo", mimeType: "image/jpeg", durationMs: null }),
    /** The title of what the TV is playing, or null. */
    getPlayingTitle() {
      const { state, media } = tv.player.getPlayback();
      return state === "playing" ? media?.title : null;
    },
    /** The actions that the TV has received, without queries. */
    getCommands: () =>
      renderer.requests.map(({ action }) => action).filter((action) => !action.startsWith("Get")),
  };
}
