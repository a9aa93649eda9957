import { describe, expect, it } from "vitest";

import {
  buildSearchRequest,
  matchesSearchTarget,
  parseSearchReply,
} from "../../../src/tv/discovery/ssdpMessages";
import { findUpnpService, parseUpnpDescription } from "../../../src/tv/discovery/upnpDescription";

const SEARCH_TARGET = "urn:schemas-upnp-org:device:MediaRenderer:1";

describe("SSDP", () => {
  it("searches with MX 1", () => {
    expect(Buffer.from(buildSearchRequest(SEARCH_TARGET)).toString()).toBe(
      `M-SEARCH * HTTP/1.1\r\nHOST: 239.255.255.250:1900\r\nMAN: "ssdp:discover"\r\nMX: 1\r\nST: ${SEARCH_TARGET}\r\n\r\n`,
    );
  });

  it("reads headers in any case, with bare line feeds and empty values", () => {
    const datagram = Buffer.from(
      "HTTP/1.0 200 OK\next:\nLocation:http://10.0.0.2:80/\nusn: \nSt : a:b\n",
    );
    expect(parseSearchReply(datagram)).toEqual({
      location: "http://10.0.0.2:80/",
      searchTarget: "a:b",
      usn: "",
    });
  });

  it.each([
    ["an announcement", "NOTIFY * HTTP/1.1\r\nLOCATION: http://10.0.0.2/\r\n\r\n"],
    ["a reply without a location", "HTTP/1.1 200 OK\r\nLOCATION:\r\n\r\n"],
  ])("ignores %s", (_description, datagram) => {
    expect(parseSearchReply(Buffer.from(datagram))).toBeNull();
  });

  it("does not match a device that answers every search as a root device", () => {
    const reply = { location: "", searchTarget: "upnp:rootdevice", usn: "uuid:1::upnp:rootdevice" };
    expect(matchesSearchTarget(reply, SEARCH_TARGET)).toBe(false);
  });
});

describe("device descriptions", () => {
  const parseDevice = (contentXml: string, prolog = "") =>
    parseUpnpDescription(`${prolog}<root><device>${contentXml}</device></root>`, {
      host: "10.0.0.2",
      location: "http://10.0.0.2/",
    })[0];

  it.each([
    ["<friendlyName>Sam&#39;s &amp; Jo&#x2019;s</friendlyName>", "Sam's & Jo’s"],
    ["<friendlyName>B&O TV</friendlyName>", "B&O TV"],
    ["<friendlyName><![CDATA[<Den> &amp;]]></friendlyName>", "<Den> &amp;"],
    ["<friendlyName>Living\n  room</friendlyName>", "Living room"],
    ["<friendlyName>0042</friendlyName>", "0042"],
    ["<friendlyName/><modelName>UE55</modelName>", "UE55"],
    ["", "10.0.0.2"],
  ])("reads the name in %j as %j", (nameXml, name) => {
    expect(parseDevice(`<UDN>uuid:1</UDN>${nameXml}`)?.name).toBe(name);
  });

  it("does not expand entities that the document declares", () => {
    const doctype = '<!DOCTYPE root [<!ENTITY name "expanded">]>';
    expect(parseDevice("<UDN>1</UDN><friendlyName>&name;</friendlyName>", doctype)?.name).toBe(
      "&name;",
    );
  });

  it("leaves out a device without a UDN", () => {
    expect(parseDevice("<friendlyName>TV</friendlyName>")).toBeUndefined();
  });

  it("does not take GroupRenderingControl for RenderingControl", () => {
    const type = "urn:schemas-upnp-org:service:GroupRenderingControl:1";
    const device = { udn: "1", name: "TV", services: [{ type, controlUrl: "", scpdUrl: null }] };
    expect(findUpnpService(device, "RenderingControl")).toBeNull();
  });
});
