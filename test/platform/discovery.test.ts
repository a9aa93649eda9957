/** The JavaScript halves of react-native-udp and react-native-zeroconf run unchanged. */
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { browseDnsSd, localNetworkPermission } from "../../src/platform/network/dnsSd";
import { openUdp, SEND_TIMEOUT_MS } from "../../src/platform/network/udp";

const { nativeEvents, udpModule, zeroconfModule } = await vi.hoisted(async () => {
  const { EventEmitter } = await import("node:events");
  return {
    nativeEvents: new EventEmitter(),
    udpModule: { createSocket: vi.fn(), bind: vi.fn(), send: vi.fn(), close: vi.fn() },
    zeroconfModule: { scan: vi.fn(), stop: vi.fn(), checkLocalNetworkAccess: vi.fn() },
  };
});

vi.mock("react-native", () => ({
  Platform: { OS: "android" },
  NativeModules: { UdpSockets: udpModule, RNZeroconf: zeroconfModule },
  DeviceEventEmitter: {
    addListener(eventName: string, listener: () => void) {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    },
  },
}));
// The package's main file is CommonJS, whose require calls bypass the mock above.
vi.mock("react-native-zeroconf", () => vi.importActual("react-native-zeroconf/src/index.js"));
// The package's main file mixes ES and CommonJS exports, which only Metro accepts.
vi.mock("react-native-udp", async () => {
  const { default: Socket } = await import("react-native-udp/src/UdpSocket.js");
  return { default: { createSocket: (options: object) => new Socket(options) } };
});
vi.stubGlobal("__DEV__", false);

beforeEach(() => {
  vi.resetAllMocks();
  nativeEvents.removeAllListeners();
  udpModule.bind.mockImplementation((_id, port, address, _options, callback) => {
    callback(null, { address, port });
  });
});

describe("openUdp", () => {
  const options = { localAddress: "127.0.0.1", onMessage: vi.fn() };

  it("reports a datagram with its sender's address", async () => {
    await openUdp(options);
    const [socketId] = udpModule.bind.mock.lastCall!;
    nativeEvents.emit(`udp-${socketId}-data`, { data: btoa("reply"), address: "127.0.0.2" });
    const [data, remoteAddress] = options.onMessage.mock.lastCall!;
    expect([Buffer.from(data).toString(), remoteAddress]).toEqual(["reply", "127.0.0.2"]);
  });

  it("sends the whole datagram to the given port and host", async () => {
    udpModule.send.mockImplementation((_id, _data, _port, _host, callback) => callback());
    const socket = await openUdp(options);
    await socket.send(new TextEncoder().encode("search"), 1900, "127.0.0.2");
    expect(udpModule.send.mock.lastCall?.slice(1, 4)).toEqual([btoa("search"), 1900, "127.0.0.2"]);
  });

  it("rejects a send that the native socket never completes", async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const socket = await openUdp(options);
    const pendingSend = socket.send(Buffer.from("search"), 1900, "127.0.0.2");
    const rejection = expect(pendingSend).rejects.toThrow("timed out");
    await vi.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);
    await rejection;
  });

  it("closes the native socket when binding fails", async () => {
    udpModule.bind.mockImplementation((_id, _port, _address, _options, callback) => {
      callback("EADDRNOTAVAIL");
    });
    await expect(openUdp(options)).rejects.toThrow("EADDRNOTAVAIL");
    expect(udpModule.close).toHaveBeenCalledOnce();
  });

  it("closes the native socket only once", async () => {
    const socket = await openUdp(options);
    socket.close();
    socket.close();
    expect(udpModule.close).toHaveBeenCalledOnce();
  });
});

describe("browseDnsSd", () => {
  function startBrowse() {
    const onService = vi.fn();
    const stopBrowse = browseDnsSd("googlecast", onService);
    const [scanId] = zeroconfModule.scan.mock.lastCall!;
    const resolveService = (addresses: string[]) => {
      const service = { scanId, name: "TV", port: 8009, txt: { id: "1" }, addresses };
      nativeEvents.emit("RNZeroconfResolved", service);
    };
    return { onService, stopBrowse, scanId, resolveService };
  }

  it("reports the IPv4 address of a dual-stack service", () => {
    const { onService, resolveService } = startBrowse();
    resolveService(["::1", "127.0.0.2"]);
    const expectedService = { instanceName: "TV", host: "127.0.0.2", port: 8009, txt: { id: "1" } };
    expect(onService).toHaveBeenCalledExactlyOnceWith(expectedService);
  });

  it("skips a service that has no IPv4 address", () => {
    const { onService, resolveService } = startBrowse();
    resolveService(["::1"]);
    expect(onService).not.toHaveBeenCalled();
  });

  it("keeps a browse running when an overlapping one stops", () => {
    const [first, second] = [startBrowse(), startBrowse()];
    first.stopBrowse();
    second.resolveService(["127.0.0.2"]);
    expect(zeroconfModule.stop).not.toHaveBeenCalledWith(second.scanId, expect.anything());
    expect(second.onService).toHaveBeenCalledOnce();
  });

  it("leaves no native listener after it stops", () => {
    startBrowse().stopBrowse();
    expect(nativeEvents.eventNames()).toEqual([]);
  });
});

describe("localNetworkPermission", () => {
  it("reports the native status", async () => {
    zeroconfModule.checkLocalNetworkAccess.mockResolvedValue("granted");
    expect(await localNetworkPermission.checkAccess()).toBe("granted");
  });

  it("reports a failed check as unknown", async () => {
    zeroconfModule.checkLocalNetworkAccess.mockRejectedValue(new Error("Browse failed"));
    expect(await localNetworkPermission.checkAccess()).toBe("unknown");
  });
});
