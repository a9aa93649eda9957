import { expect, test } from "vitest";

import type { TvConnection } from "../../src/features/devices/types";
import { createSupportCheck } from "../../src/features/library/videoSupport";

const MKV = "video/x-matroska";

function createConnection(...sinkLists: string[][]): TvConnection {
  return {
    tvId: "tv",
    name: "Living room TV",
    host: "127.0.0.2",
    capabilities: ["video"],
    links: sinkLists.map((sinkMimeTypes, index) => ({
      deviceId: `device-${index}`,
      discoveryKey: `dlna:${index}`,
      protocol: "mediaRenderer",
      capabilities: ["video"],
      media: { sinkMimeTypes, liveFormat: { container: "mpegts", mimeType: "video/mpeg" } },
      hasVolume: false,
      hasKeys: false,
    })),
  };
}

test.each([
  { sinkMimeTypes: ["video/x-mkv"], isSupported: true },
  { sinkMimeTypes: ["video/*"], isSupported: true },
  { sinkMimeTypes: [], isSupported: true },
  { sinkMimeTypes: ["video/mp4"], isSupported: false },
])("MKV against $sinkMimeTypes gives $isSupported", ({ sinkMimeTypes, isSupported }) => {
  expect(createSupportCheck(createConnection(sinkMimeTypes))(MKV)).toBe(isSupported);
});

test("a type is supported when any link of the TV lists it", () => {
  expect(createSupportCheck(createConnection(["video/mp4"], [MKV]))(MKV)).toBe(true);
});

test("each type gets its own result", () => {
  const isSupported = createSupportCheck(createConnection(["video/mp4"]));
  expect([MKV, "video/mp4", MKV].map(isSupported)).toEqual([false, true, false]);
});

test("every type passes while no TV is connected", () => {
  expect(createSupportCheck(null)(MKV)).toBe(true);
});
