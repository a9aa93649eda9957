import { statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

const DEFAULT_PORT = 8080;
const MAX_PORT = 65_535;

/** Throws an error that names the invalid option. */
export function parseCommandLine(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      lan: { type: "boolean", default: false },
      media: { type: "string" },
      port: { type: "string", default: String(DEFAULT_PORT) },
      help: { type: "boolean", short: "h", default: false },
    },
  });

  const port = Number(values.port);
  if (!/^\d+$/.test(values.port) || port > MAX_PORT) {
    throw new Error(`--port must be an integer from 0 to ${MAX_PORT}, not "${values.port}"`);
  }

  // npm runs scripts from the repository root and passes the caller's directory in INIT_CWD.
  const mediaDirectory = values.media && path.resolve(process.env.INIT_CWD ?? "", values.media);
  if (mediaDirectory && !statSync(mediaDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--media must be a directory, not "${mediaDirectory}"`);
  }

  return { port, mediaDirectory, isLan: values.lan, showsHelp: values.help };
}
