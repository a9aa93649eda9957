import { randomBytes } from "node:crypto";
import { onTestFinished, vi } from "vitest";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { createCasting } from "../../src/features/casting/createCasting";
import type {
  ActiveSession,
  CastVideosRequest,
  SessionEndedEvent,
  VideoNotice,
} from "../../src/features/casting/types";
import type { MediaAsset } from "../../src/features/library/types";
import { openDatabase } from "../../src/shared/storage/database";
import { createStore } from "../../src/shared/store";
import type { WifiState } from "../../src/shared/system";
import type { TransportStatus } from "../../src/tv/types";
import {
  createFakePlayback,
  type PlaybackMethod,
  type ScriptedReply,
} from "../support/fakePlayback";
import {
  createConnection,
  createFakeBackgroundTask,
  createFakeConnector,
  createFakeFileLocator,
  createFakeFileServer,
} from "./fakeServices";

export const PHONE_ADDRESS = "192.168.1.10";
/** The two polls that show movement after a load. The position is then 2 s. */
export const STARTUP_MS = 250;
export const TIMEOUT_REPLY: ScriptedReply = { delayMs: 5_000, errorCode: "unreachable" };

export function createVideo(id: string, changes: Partial<MediaAsset> = {}): MediaAsset {
  const fields = { width: 1920, height: 1080, durationMs: 60_000, createdAt: 0 };
  return { id, type: "video", fileName: `${id}.mp4`, ...fields, ...changes };
}

export function createVideos(count: number): MediaAsset[] {
  return Array.from({ length: count }, (_, index) => createVideo(`video-${index}`));
}

export const FILM = createVideo("film", { durationMs: 2 * 3_600_000 });

export async function advanceTime(durationMs: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
}

export type CastingHarness = Awaited<ReturnType<typeof createCastingHarness>>;

/** The real casting feature over scripted services, on a fake clock. */
export async function createCastingHarness({
  connection = createConnection(),
  storedEntries = new Map<string, string>(),
} = {}) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const { player, ...gateway } = createFakePlayback();
  const services = {
    gateway,
    connector: createFakeConnector(connection),
    fileServer: createFakeFileServer(),
    backgroundTask: createFakeBackgroundTask(),
    mediaLibrary: createFakeFileLocator(),
    wifi: createStore<WifiState>({ address: PHONE_ADDRESS, networkName: null }),
    database: await openDatabase(createMemoryStorage(storedEntries)),
    getRandomBytes: randomBytes,
  };
  const casting = createCasting(services);
  const endedEvents: SessionEndedEvent[] = [];
  const notices: VideoNotice[] = [];
  casting.engine.ended.subscribe((event) => endedEvents.push(event));
  casting.videos.notices.subscribe((notice) => notices.push(notice));

  return {
    ...services,
    ...casting,
    player,
    endedEvents,
    notices,
    getSession(): ActiveSession {
      const session = casting.engine.session.getState();
      if (!session) throw new Error("No session is active");
      return session;
    },
    getEndReasons: () => endedEvents.map(({ reason }) => reason),
    getCalls: (method: PlaybackMethod) => player.calls.filter((call) => call.method === method),
    /** The names of the calls that the TV received, without the polls. */
    getCommands: () =>
      player.calls.map(({ method }) => method).filter((name) => name !== "position"),
    async startVideos(videos: MediaAsset[], request: Partial<CastVideosRequest> = {}) {
      casting.videos.castVideos({ videos, index: 0, isHandPicked: true, ...request });
      await advanceTime(STARTUP_MS);
    },
    /** Replaces all scripted replies. */
    setReplies(replies: Partial<Record<PlaybackMethod, ScriptedReply>>) {
      player.getReply = ({ method }) => replies[method];
    },
    setTvStatus(changes: Partial<TransportStatus>) {
      player.status = { ...player.status, ...changes };
    },
    setPhoneAddress: (address: string | null) =>
      services.wifi.setState({ address, networkName: null }),
  };
}

/** What a finished session must not leave behind. */
export function listOpenResources({ fileServer, backgroundTask }: CastingHarness): string[] {
  return [
    ...(fileServer.config ? ["file server"] : []),
    ...(backgroundTask.notification ? ["background task"] : []),
    ...(vi.getTimerCount() > 0 ? ["timer"] : []),
  ];
}
