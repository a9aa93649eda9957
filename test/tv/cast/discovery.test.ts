import { expect, test } from "vitest";

import { CAST_MEDIA_SUPPORT } from "../../../src/tv/cast/loadRequest";
import { castProtocol } from "../../../src/tv/cast/protocol";
import { matchSinkMimeType } from "../../../src/tv/mimeTypes";

function describeService(txt: Record<string, string>) {
  const service = { instanceName: "Chromecast-ab12", host: "127.0.0.2", port: 8010, txt };
  return castProtocol.discovery.describeDevice(service);
}

test("describes a receiver from its TXT record and SRV port", () => {
  expect(describeService({ id: "AB12", fn: "Bedroom", ca: "463365" })).toEqual({
    discoveryKey: "cast:ab12",
    name: "Bedroom",
    protocol: "castReceiver",
    host: "127.0.0.2",
    port: 8010,
    controlUrls: {},
    capabilities: ["video", "photo", "mirror"],
  });
});

test("offers a receiver without a name or capabilities under its model", () => {
  expect(describeService({ id: "ab12", md: "Chromecast" })?.name).toBe("Chromecast");
});

test.each<[string, Record<string, string>]>([
  ["a speaker", { id: "ab12", ca: "199172" }],
  ["a group with the video bit", { id: "ab12", ca: "37" }],
  ["a group known only by its model", { id: "ab12", md: "Google Cast Group" }],
  ["a service without an id", { fn: "Bedroom", ca: "5" }],
])("does not offer %s", (_name, txt) => {
  expect(describeService(txt)).toBeNull();
});

test.each(["video/x-matroska", "video/x-msvideo", "image/heic"])("does not list %s", (mimeType) => {
  expect(matchSinkMimeType(mimeType, CAST_MEDIA_SUPPORT.sinkMimeTypes)).toBeNull();
});
