import type { UpnpService } from "../discovery/upnpDescription";
import { TvError } from "../errors";
import { sendHttpRequest, type HttpResponse } from "../http";
import type { TvNetwork } from "../network";
import { buildXmlElements, findDescendants, parseXml, type XmlElement } from "../xml";

export const UPNP_ERROR = {
  transitionNotAvailable: 701,
  formatNotSupported: 704,
  transportLocked: 705,
  illegalMimeType: 714,
  resourceNotFound: 716,
};

const MEDIA_ERROR_CODES = [
  UPNP_ERROR.formatNotSupported,
  UPNP_ERROR.illegalMimeType,
  UPNP_ERROR.resourceNotFound,
];

/** In the order that the action declares them. */
export type SoapArguments = Record<string, string | number>;

/** Calls an action of one service and resolves with the element that holds its results. */
export type CallAction = (action: string, args?: SoapArguments) => Promise<XmlElement>;

export interface SoapTarget {
  network: TvNetwork;
  host: string;
  signal?: AbortSignal;
}

class UpnpFault extends TvError {
  readonly upnpErrorCode: number;

  constructor(action: string, upnpErrorCode: number) {
    super(
      MEDIA_ERROR_CODES.includes(upnpErrorCode) ? "mediaRejected" : "commandRejected",
      `${action} failed with UPnP error ${upnpErrorCode}`,
    );
    this.upnpErrorCode = upnpErrorCode;
  }
}

export function isUpnpFault(error: unknown, ...upnpErrorCodes: number[]): boolean {
  return error instanceof UpnpFault && upnpErrorCodes.includes(error.upnpErrorCode);
}

export function buildSoapEnvelope(bodyXml: string): string {
  return (
    '<?xml version="1.0" encoding="utf-8"?>' +
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"' +
    ' s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
    `<s:Body>${bodyXml}</s:Body></s:Envelope>`
  );
}

/** Returns the element that holds the results of `action`. Throws a TvError for a fault. */
export function parseSoapResponse(action: string, { status, body }: HttpResponse): XmlElement {
  const document = parseXml(body);
  const [errorCode] = findDescendants(document, "errorCode");
  if (errorCode) throw new UpnpFault(action, Number(errorCode.text));

  const result = findDescendants(document, "Envelope")
    .flatMap((envelope) => findDescendants(envelope, "Body"))
    .map((soapBody) => soapBody.children[0] ?? soapBody)[0];
  if (status === 500 || result?.name === "fault") {
    throw new TvError("commandRejected", `${action} failed without a UPnP error code`);
  }
  if (status !== 200 || !result) {
    throw new TvError("invalidResponse", `${action} got no SOAP response (HTTP status ${status})`);
  }
  return result;
}

export async function callSoapAction(
  { network, host, signal }: SoapTarget,
  service: UpnpService,
  action: string,
  args: SoapArguments = {},
): Promise<XmlElement> {
  const response = await sendHttpRequest(network, {
    host,
    signal,
    url: service.controlUrl,
    headers: {
      "Content-Type": 'text/xml; charset="utf-8"',
      SOAPACTION: `"${service.type}#${action}"`,
    },
    body: buildSoapEnvelope(
      `<u:${action} xmlns:u="${service.type}">${buildXmlElements(args)}</u:${action}>`,
    ),
  });
  return parseSoapResponse(action, response);
}
