import { once } from "node:events";

import { sleep } from "../../src/shared/async";
import { createHeadlessApp, type HeadlessApp } from "../headless/headlessApp";
import { createLanNetwork } from "../network/lanNetwork";
import { createLoopbackNetwork } from "../network/loopbackNetwork";
import type { PhoneNetwork } from "../network/types";
import { createSimulatedTv } from "../tv/simulatedTv";
import { DEFAULT_TVS } from "../tv/tvConfigs";
import { startTvServices } from "../tv/tvServices";
import { parseProbeCommand, USAGE, type ProbeCommand } from "./commandLine";
import { startEventLog } from "./eventLog";
import { addVideoFile, playVideos } from "./playVideos";

async function startSimulatedNetwork(): Promise<PhoneNetwork> {
  const network = createLoopbackNetwork();
  for (const config of DEFAULT_TVS) {
    await startTvServices(await createSimulatedTv(network, config), config.services);
  }
  return network;
}

async function runCommand(app: HeadlessApp, command: ProbeCommand) {
  const filePaths = command.name === "play" ? command.filePaths : [];
  const videos = await Promise.all(filePaths.map((filePath) => addVideoFile(app, filePath)));
  startEventLog(app);
  if (command.name === "play") return playVideos(app, videos, command.tvName);
  app.deviceManager.holdScan();
  await sleep(command.durationMs);
}

async function runProbe(args: string[]) {
  const command = parseProbeCommand(args);
  if (!command) return console.log(USAGE);

  const network = command.isLan ? createLanNetwork() : await startSimulatedNetwork();
  const app = await createHeadlessApp({ network });
  const signals = [once(process, "SIGINT"), once(process, "SIGTERM")];
  // Disposing stops the session, so an interrupted probe leaves no TV playing.
  await Promise.race([runCommand(app, command), ...signals]).finally(app.dispose);
}

/** The simulated TVs would keep the process alive. Waits for buffered output first. */
function exitProcess(status: number) {
  process.stdout.write("", () => process.exit(status));
}

runProbe(process.argv.slice(2)).then(
  () => exitProcess(0),
  (error: Error) => {
    console.error(`probe: ${error.message}\nRun it with --help for usage.`);
    exitProcess(1);
  },
);
