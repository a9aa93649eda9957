import { describe, expect, it } from "vitest";

import { getRemoteMode, isKeyAvailable } from "../../src/features/remote/availability";
import { TvError } from "../../src/tv/errors";
import { REMOTE_KEYS } from "../../src/tv/types";
import { createRemoteFixture, KEY_LINK, RENDERER_LINK } from "./remoteFixture";

describe("with a remote service", () => {
  const links = [RENDERER_LINK, KEY_LINK];

  it("sends volume as a key and nothing to the renderer", async () => {
    const { remote, gateway, player } = createRemoteFixture(links);
    await remote.pressKey("VOL_UP");
    expect(gateway.sendKey).toHaveBeenCalledExactlyOnceWith("samsung:tv", "VOL_UP");
    expect(player.calls).toEqual([]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("with haptics set to %s gives feedback %i times", async (isEnabled, expectedCount) => {
    const { remote, settings, haptics } = createRemoteFixture(links);
    settings.setState({ haptics: isEnabled });
    await remote.pressKey("OK");
    expect(haptics.playKeyFeedback).toHaveBeenCalledTimes(expectedCount);
  });

  it("reports a failed key and never sends it again", async () => {
    const { remote, gateway, failures } = createRemoteFixture(links);
    gateway.sendKey.mockRejectedValueOnce(new TvError("unreachable", "timeout"));
    await remote.pressKey("LEFT");
    await remote.pressKey("OK");
    expect(failures).toEqual(["unreachable"]);
    expect(gateway.sendKey.mock.calls.map(([, key]) => key)).toEqual(["LEFT", "OK"]);
  });

  it("searches for a TV that a key did not reach, since it may have moved", async () => {
    const { remote, gateway, connector } = createRemoteFixture(links);
    gateway.sendKey.mockRejectedValueOnce(new TvError("unreachable", "timeout"));
    await remote.pressKey("OK");
    expect(connector.rescan).toHaveBeenCalledOnce();
  });

  it("offers to pair again when the TV has forgotten the phone", async () => {
    const { remote, gateway, connector } = createRemoteFixture(links);
    const error = new TvError("credentialRejected", "unauthorized");
    gateway.sendKey.mockRejectedValue(error);
    await remote.pressKey("OK");
    expect(connector.reportPairingLost).toHaveBeenCalledExactlyOnceWith("samsung:tv", error);
  });

  it.each([
    ["playing", "pause"],
    ["paused", "play"],
  ])("turns Play/Pause during a %s cast into %s", async (status, method) => {
    const { remote, gateway, engine, videos } = createRemoteFixture(links);
    engine.session.setState({ kind: "video", status });
    await remote.pressKey("PLAY_PAUSE");
    expect(videos[method]).toHaveBeenCalledOnce();
    expect(gateway.sendKey).not.toHaveBeenCalled();
  });
});

describe("with only a renderer", () => {
  const links = [RENDERER_LINK];

  it("enables volume, mute and Play/Pause", () => {
    const availableKeys = REMOTE_KEYS.filter((key) => isKeyAvailable(key, { links }, "level"));
    expect(availableKeys).toEqual(["VOL_UP", "VOL_DOWN", "MUTE", "PLAY_PAUSE"]);
  });

  it("offers pairing if the TV also has a remote service", () => {
    expect(getRemoteMode({ links, capabilities: ["video", "remote"] })).toBe("unpaired");
  });

  it("pauses media that another sender started", async () => {
    const { remote, player } = createRemoteFixture(links);
    player.status.state = "playing";
    await remote.pressKey("PLAY_PAUSE");
    expect(player.status.state).toBe("paused");
  });

  it("reports Play/Pause as rejected when nothing is loaded", async () => {
    const { remote, failures } = createRemoteFixture(links);
    await remote.pressKey("PLAY_PAUSE");
    expect(failures).toEqual(["rejected"]);
  });

  it("unmutes a TV that its own remote muted", async () => {
    const { remote, player } = createRemoteFixture(links);
    await remote.volume.readStatus();
    player.volume = { ...player.volume, isMuted: true };
    await remote.pressKey("MUTE");
    expect(player.volume.isMuted).toBe(false);
  });
});
