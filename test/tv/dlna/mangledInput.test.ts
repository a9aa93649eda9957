import * as fc from "fast-check";
import { expect, it } from "vitest";

import { buildActionResponse, buildFaultResponse } from "../../../dev/tv/dlna/actions";
import { buildDescriptionDocument, buildDeviceElement, buildSsdpReply } from "../../../dev/tv/upnp";
import { parseSearchReply } from "../../../src/tv/discovery/ssdpMessages";
import { parseUpnpDescription } from "../../../src/tv/discovery/upnpDescription";
import { readPositionInfo } from "../../../src/tv/dlna/avTransport";
import { buildDidlLite } from "../../../src/tv/dlna/didlLite";
import { parseSinkList } from "../../../src/tv/dlna/sinkList";
import { parseSoapResponse } from "../../../src/tv/dlna/soap";
import { formatUpnpTime, parseUpnpTime } from "../../../src/tv/dlna/time";
import { parseVolumeRange } from "../../../src/tv/dlna/volumeRange";
import { isTvError } from "../../../src/tv/errors";
import { findDescendants, parseXml } from "../../../src/tv/xml";

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 500 };
const RESPONSE = { host: "10.0.0.2", location: "http://10.0.0.2/desc.xml" };
// prettier-ignore
const FRAGMENTS = [
  "<", ">", "</", "/>", "&", "&#0;", "&#x110000;", "<![CDATA[", "<!--", "<?", "<!DOCTYPE a [", '"',
  "<__proto__>", "<constructor/>", "\0", "\r\n", ":", ",", "/", "//", "@", "\\", ".", "-", "9".repeat(400),
];

/** Replaces up to four spans of `validText`, and sometimes cuts the result short. */
function mangleText(validText: string): fc.Arbitrary<string> {
  const edit = fc.record({
    index: fc.nat(validText.length),
    deleteCount: fc.nat(12),
    insertion: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: "binary" })),
  });
  const maxLength = fc.option(fc.nat(validText.length), { freq: 2, nil: Infinity });
  return fc.tuple(fc.array(edit, { maxLength: 4 }), maxLength).map(([edits, length]) => {
    let text = validText;
    for (const { index, deleteCount, insertion } of edits) {
      text = text.slice(0, index) + insertion + text.slice(index + deleteCount);
    }
    return text.slice(0, length);
  });
}

/** `check` may throw a TvError. Any other error, including a failed assertion, fails the test. */
function checkMangledInput(validText: string, check: (text: string) => void) {
  check(validText);
  const property = fc.property(mangleText(validText), (text) => {
    try {
      check(text);
    } catch (error) {
      if (!isTvError(error)) throw error;
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

const isTimeOrNull = (timeMs: number | null) =>
  timeMs === null || (Number.isSafeInteger(timeMs) && timeMs >= 0);

it("reads a mangled search reply as null or as a reply with a location", () => {
  checkMangledInput(buildSsdpReply({ searchTarget: "a:1", udn: "uuid:1", ...RESPONSE }), (text) => {
    expect(parseSearchReply(Buffer.from(text))?.location).not.toBe("");
  });
});

it("keeps every control URL of a mangled description on the host that answered", () => {
  const service = {
    serviceType: "a",
    serviceId: "b",
    controlURL: "http://10.0.0.2/avt",
    SCPDURL: "/s",
  };
  const device = buildDeviceElement("TV", {
    udn: "uuid:1",
    deviceType: "c",
    services: [service, service],
  });
  checkMangledInput(buildDescriptionDocument(device), (text) => {
    for (const { controlUrl } of parseUpnpDescription(text, RESPONSE).flatMap(
      ({ services }) => services,
    )) {
      expect(new URL(controlUrl).hostname).toBe(RESPONSE.host);
    }
  });
});

it("reads only valid times from a mangled position reply", () => {
  const results = {
    TrackDuration: "1:30:00",
    RelTime: "0:01:43.666",
    TrackURI: "http://10.0.0.3/a",
  };
  checkMangledInput(buildActionResponse("a", "GetPositionInfo", results), (body) => {
    const status = readPositionInfo(parseSoapResponse("GetPositionInfo", { status: 200, body }));
    expect(status.positionMs).toSatisfy(isTimeOrNull);
    expect(status.durationMs).toSatisfy(isTimeOrNull);
  });
});

it("never reads a mangled fault as success", () => {
  checkMangledInput(buildFaultResponse(701), (body) => {
    expect(() => parseSoapResponse("Play", { status: 500, body })).toThrow(
      expect.toSatisfy(isTvError),
    );
  });
});

it("reads a mangled time as a valid time or null", () => {
  checkMangledInput("12:34:56.7/10", (text) => expect(parseUpnpTime(text)).toSatisfy(isTimeOrNull));
});

it("reads no empty type from a mangled sink list", () => {
  checkMangledInput("http-get:*:video/mp4:*,http-get:*:image/jpeg:DLNA.ORG_PN=JPEG_LRG", (text) => {
    expect(parseSinkList(text)).not.toContain("");
  });
});

it("reads at least one volume step from a mangled service description", () => {
  const range =
    "<allowedValueRange><minimum>0</minimum><maximum>30</maximum><step>1</step></allowedValueRange>";
  checkMangledInput(`<stateVariable><name>Volume</name>${range}</stateVariable>`, (text) => {
    const { minimum, maximum, step } = parseVolumeRange(text);
    expect((maximum - minimum) / step).toSatisfy(
      (stepCount) => Number.isFinite(stepCount) && stepCount >= 1,
    );
  });
});

it("rejects deeply nested XML without overflowing the stack", () => {
  expect(() => parseXml("<a>".repeat(9_000))).toThrow(expect.toSatisfy(isTvError));
});

it("rejects XML with so many tags that parsing would block other devices", () => {
  expect(() => parseXml("<a/>".repeat(250_000))).toThrow(expect.toSatisfy(isTvError));
});

it("reads back every time that it writes", () => {
  const property = fc.property(fc.nat(360_000), (seconds) => {
    expect(parseUpnpTime(formatUpnpTime(seconds * 1000))).toBe(seconds * 1000);
  });
  fc.assert(property, RUN_OPTIONS);
});

it("keeps any title as the text of one element", () => {
  const markup = fc.constantFrom("</dc:title>", "<res>", "]]>", "&amp;", "&#60;", "$&", '"');
  const titles = fc.string({
    unit: fc.oneof(markup, fc.string({ unit: "grapheme", maxLength: 2 })),
  });
  const property = fc.property(titles, (title) => {
    const media = {
      url: "",
      mimeType: "video/mp4",
      durationMs: 1,
      sizeBytes: 1,
      startPositionMs: 0,
    };
    const document = parseXml(buildDidlLite({ ...media, kind: "video", title: `${title}\0` }));
    expect(findDescendants(document, "title")).toEqual([
      { name: "title", text: title.trim(), children: [] },
    ]);
  });
  fc.assert(property, RUN_OPTIONS);
});
