/** Independent clients drive our simulators, so our client and simulator cannot share a mistake. */
import { execFile, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { promisify } from "node:util";

import LgTvClient from "lgtv2";
import { expect, onTestFinished, test } from "vitest";

import { createLoopbackNetwork } from "../../../dev/network/loopbackNetwork";
import { LOOPBACK_ADDRESS } from "../../../dev/network/servers";
import { startAndroidTvRemote } from "../../../dev/tv/androidTv/remote";
import { startCastReceiver } from "../../../dev/tv/cast/receiver";
import { createSimulatedTv } from "../../../dev/tv/simulatedTv";
import { waitForDialog } from "../../../dev/tv/socket/viewer";
import { startWebosRemote } from "../../../dev/tv/webos/remote";
import { createTemporaryDirectory } from "../../dev/temporaryDirectory";
import { startMediaServer } from "../../tv/socket/support/media";

/** Debian's interpreter, which sees the package python3-pychromecast. */
const PYTHON_PATH = "/usr/bin/python3";

async function startTv() {
  const network = createLoopbackNetwork();
  onTestFinished(network.close);
  const tv = await createSimulatedTv(network, { name: "Interop TV" });
  return { tv, firstKey: new Promise((resolve) => tv.keys.subscribe(resolve)) };
}

test("pychromecast loads, seeks, pauses and sets the volume on the Cast simulator", async () => {
  const { tv } = await startTv();
  const { loopbackPort } = await startCastReceiver(tv);
  const url = `${await startMediaServer()}/video.mp4`;

  const args = [join(__dirname, "cast_sender.py"), String(loopbackPort), url];
  const { stdout } = await promisify(execFile)(PYTHON_PATH, args);

  expect(JSON.parse(stdout)).toEqual({ appId: "CC1AD845", contentId: url, duration: 600 });
  expect(tv.player.getPlayback()).toMatchObject({ state: "paused", media: { title: "Été 日本" } });
  expect(tv.player.getPlayback().positionMs).toBeGreaterThanOrEqual(90_000);
  expect(tv.screen.getState().volume).toBe(35);
});

test("androidtv-remote pairs with the Android TV simulator and sends a key", async () => {
  const { tv, firstKey } = await startTv();
  const { pairingLoopbackPort, loopbackPort } = await startAndroidTvRemote(tv);
  const ports = [pairingLoopbackPort, loopbackPort].map(String);
  const client = fork(join(__dirname, "androidTvClient.mjs"), ports, {
    execArgv: [],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  onTestFinished(() => void client.kill());

  await once(client, "message");
  const dialog = await waitForDialog(tv);
  if (dialog.kind !== "code") throw new Error(`Expected a code, got a ${dialog.kind}`);
  client.send(dialog.code);

  expect(await firstKey).toBe("VOL_UP");
});

test.each([
  ["wss", false],
  ["ws", true],
])("lgtv2 pairs with the webOS simulator over %s and sends a key", async (scheme, hasNoTls) => {
  const { tv, firstKey } = await startTv();
  const { loopbackPort } = await startWebosRemote(tv, { hasNoTls });
  const client = new LgTvClient({
    url: `${scheme}://${LOOPBACK_ADDRESS}:${loopbackPort}`,
    keyFile: join(await createTemporaryDirectory(), "key"),
    reconnect: 0,
    learnMac: false,
  });

  const registration = once(client, "connect");
  await waitForDialog(tv);
  tv.answerApproval(true);
  await registration;
  const pointerSocket = await client.getSocket(
    "ssap://com.webos.service.networkinput/getPointerInputSocket",
  );
  pointerSocket.send("button", { name: "RIGHT" });

  expect(await firstKey).toBe("RIGHT");
});
