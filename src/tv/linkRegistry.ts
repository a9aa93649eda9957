import { isLocalAddress } from "./addresses";
import { isTvError, TvError } from "./errors";
import { findProtocol } from "./findProtocol";
import type { TvIo } from "./network";
import type { ProtocolConnectResult, TvLink, TvProtocol } from "./protocol";
import type { ConnectResult, DiscoveredDevice, LinkInfo } from "./types";

interface LinkEntry {
  controller: AbortController;
  state: ProtocolConnectResult | { status: "connecting" };
}

function getLinkInfo({ media, volume, keys }: TvLink): LinkInfo {
  return { media: media?.support ?? null, hasVolume: Boolean(volume), hasKeys: Boolean(keys) };
}

function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsClosed = () => reject(new TvError("unreachable", "The link was closed"));
    signal.addEventListener("abort", rejectAsClosed);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", rejectAsClosed));
  });
}

/** Holds at most one link, or one pairing in progress, per discovery key. */
export function createLinkRegistry(
  io: TvIo,
  protocols: readonly TvProtocol[],
  onCredentialIssued: (discoveryKey: string, credential: string) => void,
) {
  const entries = new Map<string, LinkEntry>();

  function disconnect(discoveryKey: string) {
    entries.get(discoveryKey)?.controller.abort();
    entries.delete(discoveryKey);
  }

  /** Closes `entry` if `step` fails, except that a wrong code leaves the pairing open. */
  async function runOpeningStep<Value>(
    discoveryKey: string,
    entry: LinkEntry,
    step: () => Promise<Value>,
  ): Promise<Value> {
    try {
      return await rejectOnAbort(step(), entry.controller.signal);
    } catch (error) {
      const isCurrentEntry = entries.get(discoveryKey) === entry;
      if (isCurrentEntry && !isTvError(error, "codeRejected")) disconnect(discoveryKey);
      throw error;
    }
  }

  async function connect(
    device: DiscoveredDevice,
    credential: string | null,
  ): Promise<ConnectResult> {
    const { discoveryKey, host } = device;
    const protocol = findProtocol(protocols, device);
    if (!protocol) throw new TvError("unsupported", `No protocol handles "${discoveryKey}"`);
    if (!isLocalAddress(host)) throw new TvError("unreachable", `${host} is not a local address`);

    disconnect(discoveryKey);
    const entry: LinkEntry = { controller: new AbortController(), state: { status: "connecting" } };
    entries.set(discoveryKey, entry);
    const { signal } = entry.controller;

    const result = await runOpeningStep(discoveryKey, entry, () =>
      protocol.connect(device, {
        ...io,
        credential,
        signal,
        onCredentialIssued(issuedCredential) {
          if (!signal.aborted) onCredentialIssued(discoveryKey, issuedCredential);
        },
      }),
    );
    entry.state = result;
    return result.status === "connected"
      ? { status: "connected", info: getLinkInfo(result.link) }
      : { status: "pairing", method: result.pairing.method };
  }

  async function pair(discoveryKey: string, code: string | null): Promise<LinkInfo> {
    const entry = entries.get(discoveryKey);
    if (entry?.state.status !== "pairing") {
      throw new TvError("unreachable", `No pairing is in progress for "${discoveryKey}"`);
    }
    const { pairing } = entry.state;
    const link = await runOpeningStep(discoveryKey, entry, () => pairing.completePairing(code));
    entry.state = { status: "connected", link };
    return getLinkInfo(link);
  }

  function getLink(discoveryKey: string): TvLink {
    const state = entries.get(discoveryKey)?.state;
    if (state?.status !== "connected") {
      throw new TvError("unreachable", `No link is open to "${discoveryKey}"`);
    }
    return state.link;
  }

  return { connect, pair, disconnect, getLink };
}
