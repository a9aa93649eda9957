/** Controls of the lab, for code that runs inside it. */
import { execFileSync } from "node:child_process";
import { env } from "node:process";

/** The variables are listed at the top of the tv-lab script. */
export function getLabVariable(name: `TVLAB_${string}`): string {
  const value = env[name];
  if (!value) throw new Error(`${name} is not set; this code must run inside tv-lab`);
  return value;
}

export function setLabWifi(isEnabled: boolean): void {
  execFileSync(getLabVariable("TVLAB_WIFI"), [isEnabled ? "on" : "off"]);
}

/** Kills every process in the TV's namespace, since Kodi runs under a launcher script. */
export function killRenderer(): void {
  const output = execFileSync("ip", ["netns", "pids", getLabVariable("TVLAB_TV_NETNS")]);
  for (const pid of String(output).match(/\d+/g) ?? []) process.kill(Number(pid), "SIGKILL");
}
