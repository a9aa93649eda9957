import { isTvError, TvError } from "../errors";
import { fetchText } from "../http";
import type { LinkContext, TvLink } from "../protocol";
import type { DiscoveredDevice } from "../types";
import { createAvTransport } from "./avTransport";
import { createMediaControl } from "./mediaControl";
import { fetchRenderer, fetchSinkMimeTypes, type Renderer } from "./renderer";
import { getMediaSupport } from "./sinkList";
import { callSoapAction, type CallAction, type SoapTarget } from "./soap";
import { createVolumeControl } from "./volumeControl";

/** After a longer gap between requests, the UDN is checked again. */
const MAX_IDLE_MS = 30_000;

/** Checks the UDN, so that another TV that has taken the address of `device` gets no command. */
async function fetchVerifiedRenderer(
  target: SoapTarget,
  device: DiscoveredDevice,
): Promise<Renderer> {
  const renderer = await fetchRenderer(target, device.controlUrls.description ?? "");
  if (renderer?.discoveryKey !== device.discoveryKey) {
    throw new TvError(
      "unreachable",
      `The device at ${device.host} is not "${device.discoveryKey}"`,
    );
  }
  return renderer;
}

export async function openRendererLink(
  device: DiscoveredDevice,
  { network, signal }: LinkContext,
): Promise<TvLink> {
  const { host } = device;
  const target = { network, host, signal };
  let renderer = await fetchVerifiedRenderer(target, device);
  let isIdentityVerified = true;
  let lastRequestAt = Date.now();

  function createServiceCaller(serviceName: "avTransport" | "renderingControl"): CallAction {
    return async (action, args) => {
      if (Date.now() - lastRequestAt > MAX_IDLE_MS) isIdentityVerified = false;
      lastRequestAt = Date.now();
      if (!isIdentityVerified) {
        renderer = await fetchVerifiedRenderer(target, device);
        isIdentityVerified = true;
      }
      const service = renderer[serviceName];
      if (!service) throw new TvError("unsupported", `The renderer has no ${serviceName} service`);
      try {
        return await callSoapAction(target, service, action, { InstanceID: 0, ...args });
      } catch (error) {
        // The address can pass to another device while this one is off the network.
        if (isTvError(error, "unreachable")) isIdentityVerified = false;
        throw error;
      }
    };
  }

  async function fetchVolumeScpd() {
    const url = renderer.renderingControl?.scpdUrl;
    return url ? fetchText(network, { host, url, signal }) : "";
  }

  const support = getMediaSupport(await fetchSinkMimeTypes(target, renderer));
  const media = createMediaControl(
    createAvTransport(createServiceCaller("avTransport")),
    support,
    signal,
  );
  if (!renderer.renderingControl) return { media };
  return {
    media,
    volume: createVolumeControl(createServiceCaller("renderingControl"), fetchVolumeScpd, signal),
  };
}
