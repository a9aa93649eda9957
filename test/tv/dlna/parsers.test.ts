import { describe, expect, it } from "vitest";

import { readTransportInfo } from "../../../src/tv/dlna/avTransport";
import { getCapabilities, parseSinkList } from "../../../src/tv/dlna/sinkList";
import { buildSoapEnvelope, isUpnpFault, parseSoapResponse } from "../../../src/tv/dlna/soap";
import { formatUpnpTime, parseUpnpTime } from "../../../src/tv/dlna/time";
import { DEFAULT_VOLUME_RANGE, parseVolumeRange } from "../../../src/tv/dlna/volumeRange";
import { buildXmlElements, getChildText } from "../../../src/tv/xml";

describe("times", () => {
  it.each([
    ["0:00:05.5", 5_500],
    ["0:00:05.1/4", 5_250],
    ["+1:00:00", 3_600_000],
    ["1:2:3", 3_723_000],
    ["02:03", 123_000],
    ["-0:00:01", null],
    ["5124095:34:33", null],
  ])("reads %s as %s", (text, timeMs) => {
    expect(parseUpnpTime(text)).toBe(timeMs);
  });

  it.each([
    [3_723_999, "1:02:03"],
    [36_000_000, "10:00:00"],
    [-5, "0:00:00"],
  ])("writes %i ms as %s", (timeMs, text) => {
    expect(formatUpnpTime(timeMs)).toBe(text);
  });
});

describe("sink lists", () => {
  it("keeps each HTTP type once", () => {
    const sink =
      "http-get:*:video/mp4:DLNA.ORG_PN=A,\n HTTP-GET:*:video/mp4:DLNA.ORG_PS=-2\\,2,rtsp:*:video/x-rtp:*,*:*:image/jpeg:*,";
    expect(parseSinkList(sink)).toEqual(["video/mp4", "image/jpeg"]);
  });

  it.each([
    [["*"], ["video", "photo", "mirror"]],
    [["video/mp4"], ["video"]],
    [["video/*"], ["video", "mirror"]],
    [["image/jpeg", "audio/mpeg"], ["photo"]],
  ])("derives from %j the capabilities %j", (sinkMimeTypes, capabilities) => {
    expect(getCapabilities(sinkMimeTypes)).toEqual(capabilities);
  });
});

describe("SOAP responses", () => {
  const parseBody = (xml: string, status = 200) =>
    parseSoapResponse("Action", { status, body: buildSoapEnvelope(xml) });

  it("ignores prefixes, case, attributes and white space", () => {
    const result = parseBody(
      '<m:ActionResponse><m:currentVOLUME dt:dt="ui2">\n 14 </m:currentVOLUME></m:ActionResponse>',
    );
    expect(getChildText(result, "CurrentVolume")).toBe("14");
  });

  it("recognises a fault that comes with status 200", () => {
    const parseFault = () =>
      parseBody("<s:Fault><detail><u:errorCode>705</u:errorCode></detail></s:Fault>");
    expect(parseFault).toThrow(expect.toSatisfy((error) => isUpnpFault(error, 705)));
  });

  it("treats status 500 without an error code as a rejected command", () => {
    expect(() => parseSoapResponse("Pause", { status: 500, body: "" })).toThrow(
      expect.objectContaining({ code: "commandRejected" }),
    );
  });

  it("treats a web page as an invalid response", () => {
    const body = "<html><body>Sign in</body></html>";
    expect(() => parseSoapResponse("Play", { status: 200, body })).toThrow(
      expect.objectContaining({ code: "invalidResponse" }),
    );
  });

  it.each([
    ["LG_TRANSITIONING", "OK", "loading"],
    ["Playing", "ERROR_OCCURRED", "playing"],
    ["STOPPED", "ERROR_OCCURRED", "failed"],
  ])(
    "reads state %s with status %s as %s",
    (CurrentTransportState, CurrentTransportStatus, state) => {
      const results = buildXmlElements({ CurrentTransportState, CurrentTransportStatus });
      expect(readTransportInfo(parseBody(`<Response>${results}</Response>`))).toBe(state);
    },
  );
});

describe("volume ranges", () => {
  const buildVariable = (name: string, range: Record<string, string | number>) =>
    `<stateVariable><name>${name}</name><allowedValueRange>${buildXmlElements(range)}</allowedValueRange></stateVariable>`;

  it("reads the range of Volume, not of VolumeDB", () => {
    const range = { minimum: 0, maximum: 60, step: 2 };
    const scpd = `<scpd>${buildVariable("VolumeDB", { minimum: -128, maximum: 0 })}${buildVariable("Volume", range)}</scpd>`;
    expect(parseVolumeRange(scpd)).toEqual({ ...range, isFixed: false });
  });

  it.each([0, "", "Vendor defined"])("uses 0 to 100 when the maximum is %j", (maximum) => {
    expect(parseVolumeRange(buildVariable("Volume", { minimum: 0, maximum }))).toEqual(
      DEFAULT_VOLUME_RANGE,
    );
  });
});
