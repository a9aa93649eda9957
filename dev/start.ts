import { parseCommandLine } from "./host/commandLine";
import { prebuildBundle, startMetro } from "./host/expoCli";
import { startHostServer, type HostServer } from "./host/hostServer";
import { scanMediaDirectory, scanSamples } from "./media/scanMedia";
import { createLanNetwork } from "./network/lanNetwork";

const USAGE = `Usage: npm run dev -- [options]

  --lan        use this computer's network and its real TVs instead of simulated ones
  --media DIR  use the videos and photos under DIR instead of the samples
  --port N     serve the page on port N; 0 picks a free port`;

let server: HostServer | undefined;

async function shutDown(exitCode: number) {
  await server?.close();
  process.exit(exitCode);
}

async function main() {
  const { port, mediaDirectory, isLan, showsHelp } = parseCommandLine(process.argv.slice(2));
  if (showsHelp) return console.log(USAGE);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => shutDown(0));

  const lanNetwork = isLan ? createLanNetwork() : undefined;
  const mediaFiles = await (mediaDirectory ? scanMediaDirectory(mediaDirectory) : scanSamples());
  const metroUrl = await startMetro((exitCode) => shutDown(exitCode ?? 1));
  server = await startHostServer({ port, page: { metroUrl }, mediaFiles, lanNetwork });
  console.log("Bundling the app. The first run can take a minute.");
  await prebuildBundle(metroUrl);
  console.log(`\nSofabeam is running at ${server.url}\nPress Ctrl-C to stop.\n`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const hint = error.code === "EADDRINUSE" ? ". Choose another port with --port N." : "";
  console.error(error.message + hint);
  void shutDown(1);
});
