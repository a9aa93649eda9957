import { describe, expect, it } from "vitest";

import { installFakeClock, suspendApp } from "../socket/support/time";
import { connectRenderer } from "./rendererFixture";

describe("descriptions", () => {
  it.each([
    ["services of version 2", { version: 2 }],
    ["its renderer inside deviceList", { isEmbedded: true }],
    ["relative control URLs", { controlUrlStyle: "relative" }],
    ["rooted control URLs", { controlUrlStyle: "rooted" }],
    ["absolute control URLs", { controlUrlStyle: "absolute" }],
    ["control URLs under URLBase", { controlUrlStyle: "urlBase" }],
  ] as const)("plays on a TV with %s", async (_description, quirks) => {
    const { device, playVideo, getPlayingTitle } = await connectRenderer(quirks);
    await playVideo("film");
    expect(device.name).toBe("Living room TV");
    expect(getPlayingTitle()).toBe("film");
  });
});

describe("sink lists", () => {
  it("gives an audio-only renderer no capability", async () => {
    const { device } = await connectRenderer({ sinkMimeTypes: ["audio/mpeg", "audio/flac"] });
    expect(device.capabilities).toEqual([]);
  });

  it("rules nothing out when GetProtocolInfo fails", async () => {
    const { device, connectResult } = await connectRenderer({ faults: { GetProtocolInfo: 501 } });
    expect(device.capabilities).toEqual(["video", "photo", "mirror"]);
    expect(connectResult).toMatchObject({ info: { media: { sinkMimeTypes: [] } } });
  });

  it("reports the types and the live format in the TV's spelling", async () => {
    const sinkMimeTypes = ["video/x-mkv", "video/vnd.dlna.mpeg-tts"];
    const liveFormat = { container: "mpegts", mimeType: "video/vnd.dlna.mpeg-tts" };
    const { connectResult } = await connectRenderer({ sinkMimeTypes });
    expect(connectResult).toMatchObject({ info: { media: { sinkMimeTypes, liveFormat } } });
  });
});

describe("identity", () => {
  it("sends nothing to another TV that has taken a remembered address", async () => {
    const { gateway, device, tv, addRenderer } = await connectRenderer();
    tv.host.setAddress("127.0.0.200");
    const otherTv = await addRenderer({}, { name: "Neighbour", address: device.host });

    await expect(gateway.connect(device, null)).rejects.toMatchObject({ code: "unreachable" });
    expect(otherTv.renderer.requests).toEqual([]);
  });

  it("sends nothing to another TV that took the address while the link was down", async () => {
    const { gateway, device, key, tv, addRenderer } = await connectRenderer();
    tv.setPower(false);
    await expect(gateway.position(key)).rejects.toMatchObject({ code: "unreachable" });
    const otherTv = await addRenderer({}, { name: "Neighbour", address: device.host });

    await expect(gateway.stop(key)).rejects.toMatchObject({ code: "unreachable" });
    expect(otherTv.renderer.requests).toEqual([]);
  });

  it("sends nothing to another TV that took the address while the link was idle", async () => {
    const { gateway, device, key, tv, addRenderer } = await connectRenderer();
    tv.setPower(false);
    const otherTv = await addRenderer({}, { name: "Neighbour", address: device.host });
    installFakeClock();
    suspendApp(60_000);

    await expect(gateway.stop(key)).rejects.toMatchObject({ code: "unreachable" });
    expect(otherTv.renderer.requests).toEqual([]);
  });

  it("reports the TV's position after an outage, without a load or seek", async () => {
    const { gateway, key, network, tv, playVideo, getCommands } = await connectRenderer();
    await playVideo();
    network.setWifiEnabled(false);
    await expect(gateway.position(key)).rejects.toMatchObject({ code: "unreachable" });
    tv.player.seek(240_000);
    network.setWifiEnabled(true);

    expect((await gateway.position(key)).positionMs).toBeGreaterThanOrEqual(240_000);
    expect(getCommands()).toEqual(["SetAVTransportURI", "Play"]);
  });

  it("reports media that an earlier link loaded", async () => {
    const { gateway, device, key, origin, playVideo } = await connectRenderer();
    await playVideo("film");
    await gateway.connect(device, null);
    expect(await gateway.position(key)).toMatchObject({ state: "playing", url: `${origin}/film` });
  });
});
