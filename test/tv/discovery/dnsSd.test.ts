import { expect, it, vi } from "vitest";

import { createExampleProtocol, describeExampleDevice } from "../gateway/exampleProtocol";
import { createGatewayFixture } from "../gateway/gatewayFixture";
import { installFakeClock } from "../socket/support/time";

function createDnsSdFixture() {
  installFakeClock();
  const fixture = createGatewayFixture([createExampleProtocol()]);

  async function advertiseService(instanceName: string) {
    const host = await fixture.network.addHost();
    const service = { instanceName, port: 6466, txt: {} };
    host.advertiseDnsSd("example", service);
    return { host, device: describeExampleDevice({ ...service, host: host.getAddress() }) };
  }

  return { ...fixture, advertiseService };
}

it("reports a service again at each new browse", async () => {
  const { advertiseService, startScan, sightings } = createDnsSdFixture();
  const { device } = await advertiseService("Den");
  await startScan();
  await vi.advanceTimersByTimeAsync(20_000);
  expect(sightings).toEqual([device, device, device]);
});

it("browses again after a browse has thrown", async () => {
  const { network, advertiseService, startScan, sightings } = createDnsSdFixture();
  const { device } = await advertiseService("Den");
  vi.spyOn(network.phone, "browseDnsSd").mockImplementationOnce(() => {
    throw new Error("The resolver is not running");
  });
  await startScan();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(sightings).toEqual([device]);
});

it("ignores a service whose address is not on the local network", async () => {
  const { network, startScan, sightings } = createDnsSdFixture();
  vi.spyOn(network.phone, "browseDnsSd").mockImplementation((_serviceType, onService) => {
    onService({ instanceName: "Remote", host: "203.0.113.5", port: 6466, txt: {} });
    return () => {};
  });
  await startScan();
  expect(sightings).toEqual([]);
});

it("reports at most 200 devices, always including the known ones", async () => {
  const { advertiseService, startScan, sightings } = createDnsSdFixture();
  for (let index = 0; index < 250; index++) await advertiseService(`TV ${index}`);
  const { device: knownDevice } = await advertiseService("Remembered");
  await startScan([knownDevice]);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(sightings).toHaveLength(200);
  expect(sightings).toContainEqual(knownDevice);
});

it("leaves no browse or timer after the scan stops", async () => {
  const { network, gateway, startScan } = createDnsSdFixture();
  await startScan();
  await gateway.stopDiscovery();
  await vi.advanceTimersByTimeAsync(0);
  expect(network.countPhoneHandles()).toBe(0);
  expect(vi.getTimerCount()).toBe(0);
});

it("confirms a device at its current address", async () => {
  const { network, gateway, advertiseService } = createDnsSdFixture();
  const { host, device } = await advertiseService("Den");
  host.setAddress("127.0.0.50");
  expect(await gateway.checkDevice(device)).toEqual({ ...device, host: "127.0.0.50" });
  expect(network.countPhoneHandles()).toBe(0);
});

it("does not confirm a silent device when another one answers", async () => {
  const { gateway, advertiseService } = createDnsSdFixture();
  const { host, device } = await advertiseService("Den");
  await advertiseService("Kitchen");
  host.setReachable(false);
  const check = gateway.checkDevice(device);
  await vi.advanceTimersByTimeAsync(5_000);
  expect(await check).toBeNull();
});
