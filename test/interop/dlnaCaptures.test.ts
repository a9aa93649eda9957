/** Replies of real devices, read from the directory that SOFABEAM_CAPTURES names. */
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";

import { parseUpnpDescription } from "../../src/tv/discovery/upnpDescription";
import { readPositionInfo, readTransportInfo } from "../../src/tv/dlna/avTransport";
import { findRenderer } from "../../src/tv/dlna/renderer";
import { getCapabilities, parseSinkList } from "../../src/tv/dlna/sinkList";
import { isUpnpFault, parseSoapResponse } from "../../src/tv/dlna/soap";
import { parseVolumeRange, readInteger } from "../../src/tv/dlna/volumeRange";
import { matchSinkMimeType } from "../../src/tv/mimeTypes";
import { findDescendants, getChildText, parseXml } from "../../src/tv/xml";
import { connectRenderer } from "../tv/dlna/rendererFixture";

const CAPTURES_DIRECTORY = process.env.SOFABEAM_CAPTURES ?? "";
const ORIGIN = "http://127.0.0.2:7676";
const LG_UDN = "5bb03745-4532-2c55-f48f-99742ab93698";
const XBOX_UDN = "f887c686-27c7-4fa7-b8d4-43d7d74da84f";

const readCapture = (name: string) =>
  readFileSync(path.join(CAPTURES_DIRECTORY, `${name}.xml`), "utf8");
const readDevices = (name: string) =>
  parseUpnpDescription(readCapture(name), { host: "127.0.0.2", location: `${ORIGIN}/desc.xml` });
const readResult = (name: string, status = 200) =>
  parseSoapResponse(name, { status, body: readCapture(name) });

/** The names of the input arguments of `actionName`, in lower case and in the declared order. */
function getDeclaredArguments(scpdXml: string, actionName: string): string[] {
  return findDescendants(parseXml(scpdXml), "action")
    .filter((action) => getChildText(action, "name") === actionName)
    .flatMap((action) => findDescendants(action, "argument"))
    .filter((argument) => getChildText(argument, "direction") === "in")
    .map((argument) => getChildText(argument, "name").toLowerCase());
}

describe.skipIf(!CAPTURES_DIRECTORY)("DLNA captures", () => {
  it.each([
    ["samsung-un46f8000-renderer", "Samsung LED", "/smp_27_"],
    ["samsung-ue55h6400-renderer", "[TV]Samsung LED55", "/smp_23_"],
    ["lg-webos-renderer", "MR", `/AVTransport/${LG_UDN}/control.xml`],
    ["lg-speaker-renderer", "Music Flow H3", "/control/AVTransport"],
    ["sony-kdl32w706b-renderer", "BRAVIA KDL-32W706B", "/upnp/control/AVTransport"],
    [
      "xbox-one-renderer",
      "XboxOne",
      `/upnphost/udhisapi.dll?control=uuid:${XBOX_UDN}+urn:upnp-org:serviceId:AVTransport`,
    ],
  ])("reads the renderer in %s", (captureName, name, controlPath) => {
    expect(findRenderer(readDevices(captureName))).toMatchObject({
      name,
      discoveryKey: expect.stringMatching(/^dlna:[\da-f-]{36}$/),
      avTransport: { controlUrl: ORIGIN + controlPath },
      renderingControl: { type: "urn:schemas-upnp-org:service:RenderingControl:1" },
      connectionManager: { type: "urn:schemas-upnp-org:service:ConnectionManager:1" },
    });
  });

  it("takes every service of a Sonos from its embedded renderer", () => {
    expect(findRenderer(readDevices("sonos-play1-embedded-renderer"))).toMatchObject({
      discoveryKey: expect.stringMatching(/_mr$/),
      avTransport: { controlUrl: `${ORIGIN}/MediaRenderer/AVTransport/Control` },
      renderingControl: { controlUrl: `${ORIGIN}/MediaRenderer/RenderingControl/Control` },
      connectionManager: { controlUrl: `${ORIGIN}/MediaRenderer/ConnectionManager/Control` },
    });
  });

  it.each([
    "chromecast-dial",
    "lg-webos-dial",
    "lg-webos-second-screen",
    "roku2-description",
    "samsung-ue55h6400-remote-receiver",
  ])("finds a device but no renderer in %s", (captureName) => {
    const devices = readDevices(captureName);
    expect(devices).toHaveLength(1);
    expect(findRenderer(devices)).toBeNull();
  });

  it.each(["xbox-getpositioninfo", "sonos-getpositioninfo"])(
    "reads the position in %s",
    (captureName) => {
      expect(readPositionInfo(readResult(captureName))).toEqual({
        positionMs: 66_000,
        durationMs: 532_000,
        url: expect.stringMatching(/^http:.*video\.mp4$/),
      });
    },
  );

  it("reads the transport state of an Xbox", () => {
    expect(readTransportInfo(readResult("xbox-gettransportinfo"))).toBe("playing");
  });

  it("reads the volume of an Xbox", () => {
    expect(readInteger(readResult("xbox-getvolume"), "CurrentVolume")).toBe(14);
  });

  it.each(["xbox-fault-401", "sonos-fault-401"])("reads the error code in %s", (captureName) => {
    expect(() => readResult(captureName, 500)).toThrow(
      expect.toSatisfy((error) => isUpnpFault(error, 401)),
    );
  });

  it("accepts MP4 on a renderer that lists only QuickTime", () => {
    const sinkMimeTypes = parseSinkList(
      getChildText(readResult("software-renderer-getprotocolinfo"), "Sink"),
    );
    expect(getCapabilities(sinkMimeTypes)).toEqual(["video", "photo", "mirror"]);
    expect(matchSinkMimeType("video/mp4", sinkMimeTypes)).toBe("video/quicktime");
  });

  it("reads the volume range of a Samsung TV", () => {
    expect(parseVolumeRange(readCapture("samsung-ue55h6400-renderingcontrol-scpd"))).toEqual({
      minimum: 0,
      maximum: 100,
      step: 1,
      isFixed: false,
    });
  });

  it("sends each action with the arguments that a Samsung TV declares, in order", async () => {
    const scpdXml =
      readCapture("samsung-ue55h6400-avtransport-scpd") +
      readCapture("samsung-ue55h6400-renderingcontrol-scpd");
    const { gateway, key, renderer, playVideo } = await connectRenderer();
    await playVideo();
    await gateway.pause(key);
    await gateway.seek(key, 1_000);
    await gateway.stop(key);
    await gateway.getVolume(key);
    await gateway.setVolume(key, 1);
    await gateway.setMuted(key, true);

    expect(new Set(renderer.requests.map(({ action }) => action)).size).toBe(12);
    for (const { action, args } of renderer.requests) {
      expect(Object.keys(args), action).toEqual(getDeclaredArguments(scpdXml, action));
    }
  });
});
