import pLimit from "p-limit";

import type { DeviceGateway } from "../../../tv/deviceGateway";
import { isTvError } from "../../../tv/errors";
import type { TransportStatus, TvMedia } from "../../../tv/types";
import type { CommandResult, TransportCommand } from "../sessionDriver";
import { isSameMediaUrl } from "./mediaUrl";

export type PlaybackGateway = Pick<
  DeviceGateway,
  "setMedia" | "play" | "pause" | "seek" | "stop" | "position"
>;

export type Transport = ReturnType<typeof createTransport>;

/**
 * Sends commands to one device, one at a time, because renderers lose or reorder parallel ones.
 * Consecutive sessions share it, so a session's Stop precedes the next session's load.
 */
export function createTransport(gateway: PlaybackGateway, discoveryKey: string) {
  const runExclusive = pLimit(1);
  const latestCommands = new Map<"seek" | "playOrPause", TransportCommand>();
  /** The URLs sent since the last Stop, any of which the TV may have loaded. */
  const sentUrls = new Set<string>();
  let commandCount = 0;

  function enqueueCommand<Result>(runCommand: () => Promise<Result>): Promise<Result> {
    commandCount += 1;
    return runExclusive(runCommand);
  }

  function loadMedia(media: TvMedia, signal: AbortSignal): Promise<void> {
    return enqueueCommand(async () => {
      if (signal.aborted) return;
      sentUrls.add(media.url);
      await gateway.setMedia(discoveryKey, media);
      if (!signal.aborted) await gateway.play(discoveryKey);
    });
  }

  function sendCommand(command: TransportCommand, signal: AbortSignal): Promise<CommandResult> {
    const group = command.type === "seek" ? "seek" : "playOrPause";
    latestCommands.set(group, command);
    const isSuperseded = () => signal.aborted || latestCommands.get(group) !== command;

    return enqueueCommand(async () => {
      if (isSuperseded()) return "dropped";
      try {
        if (command.type === "seek") await gateway.seek(discoveryKey, command.positionMs);
        else await gateway[command.type](discoveryKey);
        return isSuperseded() ? "dropped" : "accepted";
      } catch (error) {
        if (!isTvError(error, "commandRejected", "unsupported")) throw error;
        return isSuperseded() ? "dropped" : "declined";
      }
    });
  }

  /**
   * Null when a command was issued in the meantime, which makes the answer out of date.
   * Commands do not wait for this request, so a lost poll never delays Pause.
   */
  async function readStatus(): Promise<TransportStatus | null> {
    const countAtRequest = commandCount;
    const isCurrent = () => commandCount === countAtRequest;
    if (!(await runExclusive(isCurrent))) return null;
    const status = await gateway.position(discoveryKey);
    return isCurrent() ? status : null;
  }

  async function hasForeignMedia(ownUrls: string[]): Promise<boolean> {
    const { state, url } = await gateway.position(discoveryKey);
    if (state === "takenOver") return true;
    return url !== null && !ownUrls.some((ownUrl) => isSameMediaUrl(url, ownUrl));
  }

  /** `checkOwner` asks the TV first, so that another sender's media is left playing. */
  function stopMedia({ checkOwner }: { checkOwner: boolean }): Promise<void> {
    return enqueueCommand(async () => {
      const ownUrls = [...sentUrls];
      if (ownUrls.length === 0) return;
      if (!checkOwner || !(await hasForeignMedia(ownUrls))) await gateway.stop(discoveryKey);
      sentUrls.clear();
    });
  }

  return { loadMedia, sendCommand, readStatus, stopMedia, forgetMedia: () => sentUrls.clear() };
}
