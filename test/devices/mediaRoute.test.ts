import { describe, expect, it } from "vitest";

import {
  getMediaLinks,
  selectMediaRoute,
  type MediaLink,
} from "../../src/features/devices/mediaRoute";
import type { DeviceLink, TvConnection } from "../../src/features/devices/types";
import type { DeviceProtocol } from "../../src/tv/types";

function createLink(protocol: DeviceProtocol, sinkMimeTypes: string[]): MediaLink {
  return {
    deviceId: protocol,
    discoveryKey: protocol,
    protocol,
    capabilities: ["video", "photo"],
    media: { sinkMimeTypes, liveFormat: { container: "mpegts", mimeType: "video/mpeg" } },
    hasVolume: true,
    hasKeys: false,
  };
}

function createConnection(links: DeviceLink[]): TvConnection {
  return { tvId: "tv", name: "TV", host: "192.168.1.20", capabilities: [], links };
}

const renderer = createLink("mediaRenderer", ["video/mp4", "video/x-mkv"]);
const receiver = createLink("castReceiver", ["video/mp4", "video/webm"]);

describe("getMediaLinks", () => {
  it("puts DLNA before Cast", () => {
    const connection = createConnection([receiver, renderer]);
    expect(getMediaLinks(connection, "video")).toEqual([renderer, receiver]);
  });

  it("omits a link that carries no media", () => {
    expect(getMediaLinks(createConnection([{ ...renderer, media: null }]), "video")).toEqual([]);
  });

  it("omits a link that lacks the capability", () => {
    expect(getMediaLinks(createConnection([renderer]), "mirror")).toEqual([]);
  });
});

describe("selectMediaRoute", () => {
  it("uses DLNA when the renderer lists the type", () => {
    expect(selectMediaRoute([renderer, receiver], "video/mp4")?.link).toBe(renderer);
  });

  it("uses Cast when only the receiver lists the type", () => {
    expect(selectMediaRoute([renderer, receiver], "video/webm")?.link).toBe(receiver);
  });

  it.each([
    { sinkList: ["video/x-mkv"], mimeType: "video/x-mkv", isSupported: true },
    { sinkList: ["*"], mimeType: "video/x-matroska", isSupported: true },
    { sinkList: [], mimeType: "video/x-matroska", isSupported: true },
    { sinkList: ["video/mp4"], mimeType: "video/x-matroska", isSupported: false },
  ])("routes an MKV to a sink list of $sinkList", ({ sinkList, ...expected }) => {
    const link = createLink("mediaRenderer", sinkList);
    expect(selectMediaRoute([link], "video/x-matroska")).toEqual({ link, ...expected });
  });

  it("returns null without links", () => {
    expect(selectMediaRoute([], "video/mp4")).toBeNull();
  });
});
