/** Runs the Expo CLI with dev/ as its project root. */
import { create as createAxios } from "axios";
import { execFile, spawn } from "node:child_process";
import { createServer } from "node:net";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

import { LOOPBACK_ADDRESS, startServer } from "../network/servers";

const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

const IGNORED_OUTPUT_PATTERN = /^$|Skipping \w+ setup|Logs for your project/;

const PROCESS_OPTIONS = {
  cwd: path.dirname(__dirname),
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    // Stops the CLI from downloading its debugger.
    EXPO_UNSTABLE_HEADLESS: "1",
    // The repository's tsconfig.json covers dev/, so the CLI must not write a second one.
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    BROWSER: "none",
  },
};

export async function exportWebBuild(outputDirectory: string): Promise<void> {
  const args = [EXPO_CLI_PATH, "export", "--platform", "web", "--output-dir", outputDirectory];
  await promisify(execFile)(process.execPath, args, PROCESS_OPTIONS);
}

async function findFreePort(): Promise<number> {
  const server = await startServer(createServer());
  await server.close();
  return server.port;
}

/** Resolves with Metro's URL once it is listening. Metro ends when this process exits. */
export async function startMetro(onExit: (exitCode: number | null) => void): Promise<string> {
  const port = await findFreePort();
  const args = [EXPO_CLI_PATH, "start", "--web", "--localhost", "--port", String(port)];
  const metro = spawn(process.execPath, args, {
    ...PROCESS_OPTIONS,
    stdio: ["ignore", "pipe", "pipe"],
  });
  metro.once("exit", onExit);
  process.once("exit", () => metro.kill());

  return new Promise((resolve) => {
    function handleLine(line: string) {
      // Metro's own address is hidden because the page works only through the host server.
      if (line.includes(`localhost:${port}`)) resolve(`http://${LOOPBACK_ADDRESS}:${port}`);
      else if (!IGNORED_OUTPUT_PATTERN.test(line)) console.log(line);
    }
    createInterface(metro.stdout).on("line", handleLine);
    createInterface(metro.stderr).on("line", handleLine);
  });
}

/** Has Metro build the page's bundle, so that the first visit is not a blank page. */
export async function prebuildBundle(metroUrl: string): Promise<void> {
  // Metro prints a failed build itself, and builds again once the file is fixed.
  const metro = createAxios({ baseURL: metroUrl, proxy: false, validateStatus: null });
  const bundlePath = /<script src="([^"]+)"/.exec((await metro.get<string>("/")).data)?.[1];
  if (bundlePath) await metro.get(bundlePath, { responseType: "arraybuffer" });
}
