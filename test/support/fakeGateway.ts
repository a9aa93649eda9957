import { createDeferred, sleep, type Deferred } from "../../src/shared/async";
import { createEmitter } from "../../src/shared/emitter";
import type { DeviceGateway, DiscoveryRequest } from "../../src/tv/deviceGateway";
import { TvError, type TvErrorCode } from "../../src/tv/errors";
import type {
  DeviceProtocol,
  DiscoveredDevice,
  GatewayEvent,
  LinkInfo,
  PairingMethod,
  RemoteKey,
} from "../../src/tv/types";
import { createFakePlayback } from "./fakePlayback";

export const FAKE_PAIRING_CODE = "0A3F9C";
export const SEARCH_INTERVAL_MS = 3_000;

/** One scripted service. A test changes these fields at any time. */
export interface FakeDevice {
  description: DiscoveredDevice;
  isReachable: boolean;
  answersSearches: boolean;
  connectDelayMs: number;
  /** Rejects `connect` and `sendKey`. */
  errorCode: TvErrorCode | null;
  pairingMethod: PairingMethod;
  /** The only credential that a "tvRemote" device accepts. */
  validCredential: string | null;
  /** How a "tvRemote" device rejects any other credential. */
  credentialErrorCode: "credentialRejected" | "publicKeyChanged";
}

export function createFakeDevice(
  protocol: DeviceProtocol,
  description: Partial<DiscoveredDevice> = {},
): FakeDevice {
  const { name = "Living room TV", host = "192.168.1.20" } = description;
  return {
    description: {
      discoveryKey: `${protocol}:${name}`,
      name,
      protocol,
      host,
      port: 8000,
      controlUrls: {},
      capabilities: protocol === "tvRemote" ? ["remote"] : ["video", "photo", "mirror"],
      ...description,
    },
    isReachable: true,
    answersSearches: true,
    connectDelayMs: 0,
    errorCode: null,
    pairingMethod: "code",
    validCredential: null,
    credentialErrorCode: "credentialRejected",
  };
}

function getLinkInfo({ description }: FakeDevice): LinkInfo {
  if (description.protocol === "tvRemote") return { media: null, hasVolume: false, hasKeys: true };
  const liveFormat = { container: "mpegts", mimeType: "video/mpeg" } as const;
  const media = { sinkMimeTypes: ["video/mp4", "image/jpeg"], liveFormat };
  return { media, hasVolume: true, hasKeys: false };
}

/** A DeviceGateway over scripted devices. `script` is the test's side of it. */
export function createFakeGateway(devices: FakeDevice[] = []) {
  const { player, ...playbackMethods } = createFakePlayback();
  const events = createEmitter<GatewayEvent>();
  let searchTimer: ReturnType<typeof setInterval> | undefined;
  let approval: Deferred<boolean> | undefined;
  let credentialCount = 0;

  const script = {
    devices,
    player,
    isScanning: false,
    discoveryRequests: [] as DiscoveryRequest[],
    connectCalls: [] as { device: DiscoveredDevice; credential: string | null }[],
    sentKeys: [] as RemoteKey[],
    /** Discovery keys with a link or pairing that is open or opening. */
    openKeys: new Set<string>(),
    answerPrompt: (isAllowed: boolean) => approval?.resolve(isAllowed),
    issueCredential(device: FakeDevice) {
      const credential = `secret-token-${++credentialCount}`;
      const { discoveryKey } = device.description;
      device.validCredential = credential;
      events.emit({ type: "credentialIssued", discoveryKey, credential });
    },
  };

  function findDevice(discoveryKey: string) {
    return devices.find(
      ({ description, isReachable }) => isReachable && description.discoveryKey === discoveryKey,
    );
  }

  function findAtAddress({ discoveryKey, host, port }: DiscoveredDevice) {
    const device = findDevice(discoveryKey);
    return device?.description.host === host && device.description.port === port ? device : null;
  }

  function requireResponse(device: FakeDevice | null | undefined): FakeDevice {
    if (!device) throw new TvError("unreachable", "The scripted device does not answer");
    if (device.errorCode) throw new TvError(device.errorCode, "Scripted failure");
    return device;
  }

  function emitSightings(knownDevices: DiscoveredDevice[]) {
    const checkedDevices = knownDevices.map(findAtAddress);
    for (const device of devices) {
      if ((device.isReachable && device.answersSearches) || checkedDevices.includes(device)) {
        events.emit({ type: "deviceSeen", device: { ...device.description } });
      }
    }
  }

  const gateway: DeviceGateway = {
    ...playbackMethods,
    subscribe: events.subscribe,
    async discover(request) {
      script.isScanning = true;
      script.discoveryRequests.push(request);
      clearInterval(searchTimer);
      searchTimer = setInterval(() => emitSightings([]), SEARCH_INTERVAL_MS);
      queueMicrotask(() => emitSightings(request.knownDevices));
    },
    async stopDiscovery() {
      script.isScanning = false;
      clearInterval(searchTimer);
    },
    async checkDevice(discovered) {
      const device = findAtAddress(discovered);
      return device && { ...device.description };
    },
    async connect(discovered, credential) {
      script.connectCalls.push({ device: discovered, credential });
      script.openKeys.add(discovered.discoveryKey);
      const delayMs = findAtAddress(discovered)?.connectDelayMs;
      if (delayMs) await sleep(delayMs);
      const device = requireResponse(findAtAddress(discovered));
      if (discovered.protocol === "tvRemote") {
        if (credential === null) return { status: "pairing", method: device.pairingMethod };
        if (credential !== device.validCredential) {
          throw new TvError(device.credentialErrorCode, "The credential is not valid");
        }
      }
      return { status: "connected", info: getLinkInfo(device) };
    },
    async pair(discoveryKey, code) {
      const device = requireResponse(findDevice(discoveryKey));
      if (device.pairingMethod === "prompt") {
        approval = createDeferred<boolean>();
        if (!(await approval.promise)) throw new TvError("approvalDenied", "Denied on the TV");
      } else if (code !== FAKE_PAIRING_CODE) {
        throw new TvError("codeRejected", "The pairing code is wrong");
      }
      script.issueCredential(device);
      return getLinkInfo(device);
    },
    disconnect: async (discoveryKey) => void script.openKeys.delete(discoveryKey),
    async sendKey(discoveryKey, key) {
      requireResponse(findDevice(discoveryKey));
      script.sentKeys.push(key);
    },
  };

  return { gateway, script };
}
