import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createWifiMonitor, WIFI_POLL_INTERVAL_MS } from "../../src/platform/wifiMonitor";
import { createStore } from "../../src/shared/store";

const netInfo = vi.hoisted(() => ({
  configure: vi.fn(),
  fetch: vi.fn(),
  addEventListener: vi.fn(),
}));
vi.mock("@react-native-community/netinfo", () => ({
  default: netInfo,
  NetInfoStateType: { wifi: "wifi" },
}));

function setWifiDetails(details: object | null) {
  netInfo.fetch.mockImplementation(async (type = "cellular") => ({ type, details }));
}

async function startMonitor() {
  const foreground = createStore(false);
  const monitor = createWifiMonitor(foreground);
  await vi.advanceTimersByTimeAsync(0);
  return { monitor, foreground };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  setWifiDetails({ ipAddress: "192.168.1.20", ssid: "Home" });
});
afterEach(() => vi.useRealTimers());

it("disables NetInfo's internet reachability requests before the first read", async () => {
  await startMonitor();
  expect(netInfo.configure).toHaveBeenCalledBefore(netInfo.fetch);
  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun()).toBe(false);
});

it("reads the Wi-Fi interface even when cellular is the default route", async () => {
  const { monitor } = await startMonitor();
  expect(monitor.getState()).toEqual({ address: "192.168.1.20", networkName: "Home" });
});

it.each([{ ipAddress: "0.0.0.0" }, {}, null])("treats details %j as no Wi-Fi", async (details) => {
  const { monitor } = await startMonitor();
  setWifiDetails(details);
  netInfo.addEventListener.mock.lastCall?.[0]();
  await vi.advanceTimersByTimeAsync(0);
  expect(monitor.getState().address).toBeNull();
});

it("detects an address change that emits no event", async () => {
  const { monitor } = await startMonitor();
  setWifiDetails({ ipAddress: "192.168.1.21" });
  await vi.advanceTimersByTimeAsync(WIFI_POLL_INTERVAL_MS);
  expect(monitor.getState().address).toBe("192.168.1.21");
});

it("reads again on return to the foreground", async () => {
  const { monitor, foreground } = await startMonitor();
  setWifiDetails({ ipAddress: "192.168.1.21" });
  foreground.setState(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(monitor.getState().address).toBe("192.168.1.21");
});

it("does not notify subscribers when a poll finds no change", async () => {
  const { monitor } = await startMonitor();
  const listener = vi.fn();
  monitor.subscribe(listener);
  await vi.advanceTimersByTimeAsync(WIFI_POLL_INTERVAL_MS);
  expect(listener).not.toHaveBeenCalled();
});
