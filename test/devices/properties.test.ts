import * as fc from "fast-check";
import { expect, it, vi } from "vitest";

import { ignoreError, sleep } from "../../src/shared/async";
import { createFakeDevice, FAKE_PAIRING_CODE } from "../support/fakeGateway";
import { advanceTime, BEDROOM, launchApp, PHONE_ADDRESS, type TestApp } from "./harness";

const ACTIONS = {
  tapLivingRoom: (app) => app.manager.connectTv(app.getTv().id),
  tapBedroom: (app) => app.manager.connectTv(app.getTv("Bedroom").id),
  disconnect: (app) => app.manager.disconnect(),
  reconnect: (app) => app.manager.reconnect().catch(ignoreError),
  connectRemote: (app) => app.manager.connectRemote(),
  submitCorrectCode: (app) => app.manager.pairing.submitCode(FAKE_PAIRING_CODE),
  submitWrongCode: (app) => app.manager.pairing.submitCode("111111"),
  cancelPairing: (app) => app.manager.pairing.cancelPairing(),
  forgetLivingRoom: (app) => app.manager.forgetTv(app.getTv().id),
  disableWifi: (app) => app.setWifiAddress(null),
  enableWifi: (app) => app.setWifiAddress(PHONE_ADDRESS),
  togglePower(app) {
    for (const device of app.script.devices) device.isReachable = !device.isReachable;
  },
} satisfies Record<string, (app: TestApp) => unknown>;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  delayMs: fc.constantFrom(0, 100, 1_000, 6_000),
});

/** Runs `assertInvariant` on the idle manager after each of many random action sequences. */
function checkInvariant(assertInvariant: (app: TestApp) => void) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await launchApp([
      { ...createFakeDevice("mediaRenderer"), connectDelayMs: 300 },
      { ...createFakeDevice("tvRemote"), connectDelayMs: 50 },
      createFakeDevice("castReceiver", BEDROOM),
    ]);
    app.manager.addDisconnectHook(() => sleep(500));
    for (const { action, delayMs } of steps) {
      void ACTIONS[action](app);
      await advanceTime(delayMs);
    }
    await advanceTime(20_000);
    app.manager.pairing.cancelPairing();
    await advanceTime(20_000);
    try {
      assertInvariant(app);
    } finally {
      app.manager.dispose();
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 200 });
}

it("leaves open exactly the links of the connection", () =>
  checkInvariant((app) => {
    const linkKeys = app.getConnection()?.links.map((link) => link.discoveryKey);
    expect(app.script.openKeys).toEqual(new Set(linkKeys));
  }));

it("shows no TV as connecting or connected other than the connected one", () =>
  checkInvariant((app) => {
    const otherTvs = app.manager.tvs.getState().filter((tv) => tv.id !== app.getConnection()?.tvId);
    expect(otherTvs.filter((tv) => ["connecting", "connected"].includes(tv.state))).toEqual([]);
  }));

it("keeps the connected TV remembered", () =>
  checkInvariant((app) => {
    const forgottenTvs = app.manager.tvs.getState().filter((tv) => !tv.isRemembered);
    expect(forgottenTvs.map((tv) => tv.id)).not.toContain(app.getConnection()?.tvId);
  }));

it("keeps no token for a TV that is not remembered", () =>
  checkInvariant((app) => {
    expect(app.secretEntries.size).toBeLessThanOrEqual(app.getTv().isRemembered ? 1 : 0);
  }));

it("leaves no timer running once it is idle", () =>
  checkInvariant(() => expect(vi.getTimerCount()).toBe(0)));
