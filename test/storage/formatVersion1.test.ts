/** The fixture is what release 1.0.0 stores. Every later release must open it; never edit it. */
import { randomBytes } from "node:crypto";
import { expect, it, onTestFinished } from "vitest";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { createFeatures } from "../../src/app/createFeatures";
import { createEmitter } from "../../src/shared/emitter";
import { createStore } from "../../src/shared/store";
import { createFakeDevice, createFakeGateway } from "../support/fakeGateway";
import fixture from "./formatVersion1.json";

const STORED_ENTRIES = Object.entries(fixture.records).map(([key, record]) => [
  key,
  JSON.stringify(record),
]);

function getStoredRecords(collectionName: string) {
  return Object.entries(fixture.records)
    .filter(([key]) => key.startsWith(`sofabeam/${collectionName}/`))
    .map(([, record]) => record.data);
}

async function openFixture() {
  const entries = new Map(STORED_ENTRIES);
  const { gateway, script } = createFakeGateway(
    getStoredRecords("devices").map((device) => createFakeDevice(device.protocol, device)),
  );
  const features = await createFeatures({
    gateway,
    storage: createMemoryStorage(entries),
    secrets: createMemoryStorage(new Map(Object.entries(fixture.secrets))),
    wifi: createStore({ address: "127.0.0.1", networkName: null }),
    foreground: createStore(true),
    localNetworkPermission: { checkAccess: async () => "granted" },
    mediaLibrary: { ...createEmitter(), getPermission: async () => "granted" },
    photoConverter: { deleteOutputDirectory: async () => undefined },
    getRandomBytes: randomBytes,
  });
  onTestFinished(features.deviceManager.dispose);
  await features.database.flush();
  return { ...features, script, entries };
}

it("opens without removing or quarantining a record", async () => {
  expect([...(await openFixture()).entries.keys()]).toEqual(Object.keys(fixture.records));
});

it("restores the settings", async () => {
  expect((await openFixture()).settings.getState()).toMatchObject(getStoredRecords("settings")[0]);
});

it("restores the remembered TV under its custom name", async () => {
  expect((await openFixture()).deviceManager.tvs.getState()).toMatchObject([
    {
      name: "客厅 & lounge",
      isRemembered: true,
      capabilities: ["video", "photo", "mirror", "remote"],
    },
  ]);
});

it("connects with the stored pairing", async () => {
  const { deviceManager, script, settings } = await openFixture();
  await deviceManager.connectTv(settings.getState().lastDeviceId);
  await expect
    .poll(() => script.connectCalls.map(({ credential }) => credential))
    .toContain(Object.values(fixture.secrets)[0]);
});

it("restores the history and the resume point", async () => {
  const { history } = (await openFixture()).casting;
  expect(history.getSessions().map(({ kind }) => kind)).toEqual(["video", "remote"]);
  expect(history.resumePoints.getState()).toMatchObject(getStoredRecords("resumePoints"));
});

it("restores the video sort order and filter", async () => {
  const { videoViewOptions } = (await openFixture()).library;
  expect(videoViewOptions.getState()).toMatchObject({ sortOrder: "longest", supportedOnly: true });
});
