/** The device manager over the shipped gateway and simulated TVs on loopback sockets. */
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createLoopbackNetwork } from "../../dev/network/loopbackNetwork";
import { nodeCrypto } from "../../dev/network/nodeCrypto";
import { createSimulatedTv } from "../../dev/tv/simulatedTv";
import { startTvServices, type TvServices } from "../../dev/tv/tvServices";
import { createDeviceGateway } from "../../src/tv/createDeviceGateway";
import { CAPABILITIES } from "../../src/tv/types";
import { createPhone } from "./harness";

const POLL_OPTIONS = { timeout: 20_000 };
const NEW_ADDRESS = "127.0.0.99";

async function pairWithSimulatedTv(services: TvServices) {
  const network = createLoopbackNetwork();
  onTestFinished(network.close);
  const tv = await createSimulatedTv(network, { name: "Living room TV" });
  await startTvServices(tv, services);
  const gateway = createDeviceGateway({ network: network.phone, crypto: nodeCrypto });
  const phone = await createPhone(gateway, { address: network.phoneAddress });

  phone.manager.start();
  await expect.poll(() => phone.getTv().capabilities, POLL_OPTIONS).toEqual(CAPABILITIES);
  void phone.manager.connectTv(phone.getTv().id);
  await vi.waitUntil(phone.getPairingStep, POLL_OPTIONS);
  const dialog = await vi.waitUntil(() => tv.screen.getState().dialog, POLL_OPTIONS);
  if (dialog.kind === "code") phone.manager.pairing.submitCode(dialog.code.toLowerCase());
  else tv.answerApproval(true);
  await expect.poll(phone.getLinkProtocols, POLL_OPTIONS).toHaveLength(2);
  return { network, tv, gateway, phone };
}

describe.each<[string, TvServices]>([
  ["Samsung", { dlna: {}, samsung: {} }],
  ["LG", { dlna: {}, webos: {} }],
  ["Google TV", { cast: {}, androidTv: {} }],
])("%s", (_brand, services) => {
  it("follows a moved TV and sends nothing to the TV that took its address", async () => {
    const { network, tv, gateway, phone } = await pairWithSimulatedTv(services);
    phone.manager.renameTv(phone.getTv().id, "Cinema");
    phone.manager.dispose();
    await phone.database.flush();
    const oldAddress = tv.host.getAddress();
    tv.host.setAddress(NEW_ADDRESS);
    const otherTv = await createSimulatedTv(network, { name: "Other TV", address: oldAddress });
    await startTvServices(otherTv, services);

    const connect = vi.spyOn(gateway, "connect");
    const nextPhone = await createPhone(gateway, {
      address: network.phoneAddress,
      storedEntries: phone.storedEntries,
      secretEntries: phone.secretEntries,
    });
    nextPhone.manager.start();

    await expect.poll(nextPhone.getLinkProtocols, POLL_OPTIONS).toHaveLength(2);
    await expect.poll(nextPhone.getTvNames, POLL_OPTIONS).toEqual(["Cinema", "Other TV"]);
    expect(connect.mock.calls.map(([device]) => device.host)).toEqual([NEW_ADDRESS, NEW_ADDRESS]);
  });

  it("leaves no socket open after dispose", async () => {
    const { network, phone } = await pairWithSimulatedTv(services);
    phone.manager.dispose();
    await expect.poll(network.countPhoneHandles, POLL_OPTIONS).toBe(0);
  });
});
