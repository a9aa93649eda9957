import { buildSoapEnvelope, type SoapArguments } from "../../../src/tv/dlna/soap";
import { buildXmlElements, findDescendants, parseXml } from "../../../src/tv/xml";

export interface ActionRequest {
  action: string;
  /** Keyed by the argument's name in lower case. */
  args: Record<string, string | undefined>;
}

export type ActionHandlers = Record<
  string,
  (args: ActionRequest["args"]) => SoapArguments | void | Promise<void>
>;

/** Thrown by a handler to answer with a UPnP error. */
export class ActionFault extends Error {
  readonly errorCode: number;

  constructor(errorCode: number) {
    super(`UPnP error ${errorCode}`);
    this.errorCode = errorCode;
  }
}

/** Rejects a SOAPACTION header that is unquoted or names another service type, as TVs do. */
export function parseActionRequest(
  serviceType: string,
  soapAction: string,
  body: string,
): ActionRequest {
  const [, requestedType, action] = /^"(.+)#(\w+)"$/.exec(soapAction) ?? [];
  const actionElement = action && findDescendants(parseXml(body), action)[0];
  if (requestedType !== serviceType || !actionElement) throw new ActionFault(401);
  const args = Object.fromEntries(actionElement.children.map(({ name, text }) => [name, text]));
  return { action, args };
}

export function buildActionResponse(
  serviceType: string,
  action: string,
  results: SoapArguments,
): string {
  const tagName = `u:${action}Response`;
  return buildSoapEnvelope(
    `<${tagName} xmlns:u="${serviceType}">${buildXmlElements(results)}</${tagName}>`,
  );
}

export function buildFaultResponse(errorCode: number): string {
  return buildSoapEnvelope(
    "<s:Fault><faultcode>s:Client</faultcode><faultstring>UPnPError</faultstring><detail>" +
      `<UPnPError xmlns="urn:schemas-upnp-org:control-1-0"><errorCode>${errorCode}</errorCode>` +
      "</UPnPError></detail></s:Fault>",
  );
}
