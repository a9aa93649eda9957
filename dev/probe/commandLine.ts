import { statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { MAX_QUEUE_LENGTH } from "../../src/features/casting/types";

const DEFAULT_SCAN_SECONDS = 10;
const MAX_SCAN_SECONDS = 86_400;

export const USAGE = `Usage:
  npm run --silent probe -- scan [--seconds N] [--lan]
  npm run --silent probe -- play FILE... [--tv NAME] [--lan]

  --seconds N  Duration of the scan (default ${DEFAULT_SCAN_SECONDS})
  --tv NAME    Play on the first TV whose name contains NAME
  --lan        Use this computer's network in place of the simulated TVs`;

export type ProbeCommand =
  | { name: "scan"; isLan: boolean; durationMs: number }
  | { name: "play"; isLan: boolean; filePaths: string[]; tvName?: string };

function parseDurationMs(text = String(DEFAULT_SCAN_SECONDS)): number {
  const seconds = Number(text);
  if (seconds > 0 && seconds <= MAX_SCAN_SECONDS) return seconds * 1000;
  throw new Error(`--seconds must be above 0 and at most ${MAX_SCAN_SECONDS}, not "${text}"`);
}

function resolveFilePath(argument: string): string {
  // npm runs scripts from the repository root and passes the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", argument);
  if (statSync(filePath, { throwIfNoEntry: false })?.isFile()) return filePath;
  throw new Error(`"${filePath}" does not exist or is not a file`);
}

/** Null for `--help`. Throws an error that names the invalid argument. */
export function parseProbeCommand(args: string[]): ProbeCommand | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      seconds: { type: "string" },
      tv: { type: "string" },
      lan: { type: "boolean", default: false },
      help: { type: "boolean", short: "h" },
    },
  });
  const [name = "", ...operands] = positionals;
  if (values.help) return null;

  if (name === "scan") {
    if (values.tv !== undefined) throw new Error("--tv applies only to play");
    if (operands.length > 0) throw new Error(`scan takes no FILE, but got "${operands[0]}"`);
    return { name, isLan: values.lan, durationMs: parseDurationMs(values.seconds) };
  }
  if (name === "play") {
    if (values.seconds !== undefined) throw new Error("--seconds applies only to scan");
    if (operands.length === 0 || operands.length > MAX_QUEUE_LENGTH) {
      throw new Error(`play needs 1 to ${MAX_QUEUE_LENGTH} files, but got ${operands.length}`);
    }
    return { name, isLan: values.lan, tvName: values.tv, filePaths: operands.map(resolveFilePath) };
  }
  throw new Error(`The command must be scan or play, not "${name}"`);
}
