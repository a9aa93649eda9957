/** Covers the sockets. The browser tests fail on any outside request from the screens. */
import path from "node:path";
import { expect, it, onTestFinished, vi } from "vitest";

import { createHeadlessApp } from "../../dev/headless/headlessApp";
import { createHeadlessPhotoCaster } from "../../dev/headless/photoCaster";
import { createLoopbackNetwork } from "../../dev/network/loopbackNetwork";
import { createSimulatedTv } from "../../dev/tv/simulatedTv";
import { DEFAULT_TVS } from "../../dev/tv/tvConfigs";
import { startTvServices } from "../../dev/tv/tvServices";
import { findKeyLink } from "../../src/features/remote/availability";
import type { TvNetwork } from "../../src/tv/network";

const SSDP_GROUP_ADDRESS = "239.255.255.250";
const SAMPLE_DIRECTORY = path.join(__dirname, "../../dev/samples/media/Camera");

const waitUntil = (getValue) => vi.waitUntil(getValue, { timeout: 20_000 });

/** Returns a set that collects the host of every datagram, connection and HTTP request. */
function recordDestinations(network: TvNetwork): Set<string> {
  const hosts = new Set<string>();
  network.http.interceptors.request.use((config) => {
    hosts.add(new URL(config.url).hostname);
    return config;
  });
  for (const methodName of ["connectTcp", "connectTls"]) {
    const openConnection = network[methodName];
    network[methodName] = (options) => {
      hosts.add(options.host);
      return openConnection(options);
    };
  }
  const { openUdp } = network;
  network.openUdp = async (options) => {
    const socket = await openUdp(options);
    return {
      ...socket,
      send(data, port, host) {
        hosts.add(host);
        return socket.send(data, port, host);
      },
    };
  };
  return hosts;
}

async function pairAndSendKey({ deviceManager, gateway }, tv) {
  await waitUntil(deviceManager.pairing.step.getState);
  const dialog = await waitUntil(() => tv.screen.getState().dialog);
  if (dialog.kind === "code") deviceManager.pairing.submitCode(dialog.code);
  else tv.answerApproval(true);
  const link = await waitUntil(() => findKeyLink(deviceManager.connection.getState()));
  await gateway.sendKey(link.discoveryKey, "VOL_UP");
}

it("contacts nothing but the TVs while it discovers, pairs and casts", async () => {
  const network = createLoopbackNetwork();
  const destinations = recordDestinations(network.phone);
  const app = await createHeadlessApp({ network });
  onTestFinished(() => app.dispose().finally(network.close));
  const photos = createHeadlessPhotoCaster(app);
  const video = await app.mediaLibrary.addFile(path.join(SAMPLE_DIRECTORY, "Lake morning.mp4"));
  const photo = await app.mediaLibrary.addFile(path.join(SAMPLE_DIRECTORY, "Still water.jpg"));
  const expectedDestinations = new Set([SSDP_GROUP_ADDRESS]);

  for (const { name, services } of DEFAULT_TVS) {
    const tv = await createSimulatedTv(network, { name });
    await startTvServices(tv, services);
    expectedDestinations.add(tv.host.getAddress());

    app.deviceManager.rescan();
    await app.connectToTv(name);
    if (services.androidTv || services.samsung || services.webos) await pairAndSendKey(app, tv);
    app.videos.castVideos({ videos: [video], index: 0, isHandPicked: false });
    await waitUntil(() => tv.player.getPlayback().media?.kind === "video");
    photos.castPhotos([photo]);
    await waitUntil(() => tv.player.getPlayback().media?.kind === "photo");
  }

  expect(destinations).toEqual(expectedDestinations);
}, 90_000);
