import { describe, expect, it, vi } from "vitest";

import { TvError } from "../../../src/tv/errors";
import type { KeyControl, PendingPairing } from "../../../src/tv/protocol";
import { createExampleProtocol, describeExampleDevice } from "./exampleProtocol";
import { createGatewayFixture } from "./gatewayFixture";

const DEVICE = describeExampleDevice({ instanceName: "Den", host: "127.0.0.2", port: 6466 });
const KEY = DEVICE.discoveryKey;
const UNREACHABLE = { name: "TvError", code: "unreachable" };

function createLinkFixture() {
  const protocol = createExampleProtocol();
  const { gateway } = createGatewayFixture([protocol]);
  const sendKey = vi.fn<KeyControl["sendKey"]>().mockResolvedValue();
  const link = { keys: { sendKey } };
  const completePairing = vi.fn<PendingPairing["completePairing"]>().mockResolvedValue(link);
  protocol.connect.mockImplementation(async (_device, { credential }) =>
    credential
      ? { status: "connected", link }
      : { status: "pairing", pairing: { method: "code", completePairing } },
  );
  const getContext = (callIndex = 0) => protocol.connect.mock.calls[callIndex]?.[1];
  return { gateway, protocol, sendKey, completePairing, getContext };
}

describe("connecting", () => {
  it("reports the abilities of the link", async () => {
    const { gateway } = createLinkFixture();
    expect(await gateway.connect(DEVICE, "token")).toEqual({
      status: "connected",
      info: { media: null, hasVolume: false, hasKeys: true },
    });
  });

  it("closes the previous link to the same device", async () => {
    const { gateway, getContext } = createLinkFixture();
    await gateway.connect(DEVICE, "token");
    await gateway.connect(DEVICE, "token");
    expect([getContext(0)?.signal.aborted, getContext(1)?.signal.aborted]).toEqual([true, false]);
  });

  it("keeps the newer link when it replaces a pending connect", async () => {
    const { gateway, protocol, sendKey } = createLinkFixture();
    protocol.connect.mockReturnValueOnce(new Promise(() => {}));
    const results = await Promise.allSettled([
      gateway.connect(DEVICE, "token"),
      gateway.connect(DEVICE, "token"),
    ]);
    await gateway.sendKey(KEY, "OK");
    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
    expect(sendKey).toHaveBeenCalledExactlyOnceWith("OK");
  });

  it("cancels a pending connect on disconnect", async () => {
    const { gateway, protocol } = createLinkFixture();
    protocol.connect.mockReturnValueOnce(new Promise(() => {}));
    const pendingConnect = gateway.connect(DEVICE, "token");
    await gateway.disconnect(KEY);
    await expect(pendingConnect).rejects.toMatchObject(UNREACHABLE);
  });

  it("releases the protocol's resources when connecting fails", async () => {
    const { gateway, protocol, getContext } = createLinkFixture();
    protocol.connect.mockRejectedValueOnce(new Error("ECONNREFUSED"));
    await expect(gateway.connect(DEVICE, "token")).rejects.toMatchObject(UNREACHABLE);
    expect(getContext()?.signal.aborted).toBe(true);
  });

  it("does not connect to an address outside the local network", async () => {
    const { gateway, protocol } = createLinkFixture();
    await expect(
      gateway.connect({ ...DEVICE, host: "203.0.113.5" }, "token"),
    ).rejects.toMatchObject(UNREACHABLE);
    expect(protocol.connect).not.toHaveBeenCalled();
  });

  it("rejects a device of an unknown protocol", async () => {
    const { gateway } = createLinkFixture();
    await expect(
      gateway.connect({ ...DEVICE, discoveryKey: "other:1" }, null),
    ).rejects.toMatchObject({ code: "unsupported" });
  });
});

describe("commands", () => {
  it("rejects an ability that the link lacks", async () => {
    const { gateway } = createLinkFixture();
    await gateway.connect(DEVICE, "token");
    await expect(gateway.play(KEY)).rejects.toMatchObject({ code: "unsupported" });
  });

  it("rejects a command after disconnect", async () => {
    const { gateway } = createLinkFixture();
    await gateway.connect(DEVICE, "token");
    await gateway.disconnect(KEY);
    await expect(gateway.sendKey(KEY, "OK")).rejects.toMatchObject(UNREACHABLE);
  });

  it("converts a socket error to a TvError", async () => {
    const { gateway, sendKey } = createLinkFixture();
    await gateway.connect(DEVICE, "token");
    sendKey.mockRejectedValueOnce(new Error("EPIPE"));
    await expect(gateway.sendKey(KEY, "OK")).rejects.toMatchObject(UNREACHABLE);
  });
});

describe("pairing", () => {
  it("stays open after a wrong code", async () => {
    const { gateway, completePairing } = createLinkFixture();
    expect(await gateway.connect(DEVICE, null)).toEqual({ status: "pairing", method: "code" });
    completePairing.mockRejectedValueOnce(new TvError("codeRejected", "Wrong code"));
    await expect(gateway.pair(KEY, "000000")).rejects.toMatchObject({ code: "codeRejected" });
    expect(await gateway.pair(KEY, "0A3F9C")).toMatchObject({ hasKeys: true });
  });

  it("closes after the viewer denies it", async () => {
    const { gateway, completePairing } = createLinkFixture();
    await gateway.connect(DEVICE, null);
    completePairing.mockRejectedValueOnce(new TvError("approvalDenied", "Denied"));
    await expect(gateway.pair(KEY, null)).rejects.toMatchObject({ code: "approvalDenied" });
    await expect(gateway.pair(KEY, null)).rejects.toMatchObject(UNREACHABLE);
  });

  it("emits credentials only while the link is open", async () => {
    const { gateway, getContext } = createLinkFixture();
    const onEvent = vi.fn();
    gateway.subscribe(onEvent);
    await gateway.connect(DEVICE, null);
    getContext()?.onCredentialIssued("current");
    await gateway.disconnect(KEY);
    getContext()?.onCredentialIssued("late");
    expect(onEvent).toHaveBeenCalledExactlyOnceWith({
      type: "credentialIssued",
      discoveryKey: KEY,
      credential: "current",
    });
  });
});
