import * as fc from "fast-check";

import type { TransportStatus } from "../../src/tv/types";
import type { PlaybackMethod, ScriptedReply } from "../support/fakePlayback";
import { createConnection } from "./fakeServices";
import { createVideos, FILM, PHONE_ADDRESS, TIMEOUT_REPLY, type CastingHarness } from "./harness";
import { startStillImageSession } from "./stillImageSession";

const VIDEOS = createVideos(5);

type Action = (app: CastingHarness) => unknown;

const USER_ACTIONS: Record<string, Action> = {
  castQueue: ({ videos }) => videos.castVideos({ videos: VIDEOS, index: 0, isHandPicked: true }),
  castList: ({ videos }) => videos.castVideos({ videos: VIDEOS, index: 2, isHandPicked: false }),
  castImage: startStillImageSession,
  play: ({ videos }) => videos.play(),
  pause: ({ videos }) => videos.pause(),
  seekForward: ({ videos }) => videos.seekBy(30_000),
  seekBack: ({ videos }) => videos.seekBy(-10_000),
  skipToNext: ({ videos }) => videos.skipToNext(),
  skipToPrevious: ({ videos }) => videos.skipToPrevious(),
  addToQueue: ({ videos }) => videos.addToQueue(FILM),
  moveInQueue: ({ videos }) => videos.moveInQueue(0, 2),
  removeFromQueue: ({ videos }) => videos.removeFromQueue(1),
  retry: ({ engine }) => engine.retry(),
  stop: ({ engine }) => engine.stop(),
  pressRemoteKey: ({ engine }) => engine.recordRemoteUse("remote-device"),
};

const setTvStatus =
  (changes: Partial<TransportStatus>): Action =>
  (app) =>
    app.setTvStatus(changes);

const DISRUPTIONS: Record<string, Action> = {
  disconnect: ({ connector }) => connector.changeConnection(null),
  connect: ({ connector }) => connector.connection.setState(createConnection()),
  switchTv: ({ connector }) => connector.changeConnection(createConnection({ tvId: "bedroom" })),
  toggleReconnect: ({ connector }) => (connector.canReconnect = !connector.canReconnect),
  loseWifi: (app) => app.setPhoneAddress(null),
  restoreWifi: (app) => app.setPhoneAddress(PHONE_ADDRESS),
  changeAddress: (app) => app.setPhoneAddress("192.168.1.99"),
  stopOnTv: setTvStatus({ state: "stopped", positionMs: 0 }),
  pauseOnTv: setTvStatus({ state: "paused" }),
  failOnTv: setTvStatus({ state: "failed" }),
  closePlayer: setTvStatus({ state: "playerClosed", url: null }),
  takeOver: setTvStatus({ url: "http://192.168.1.77:8200/other.mp4" }),
  toggleFrozen: ({ player }) => (player.isFrozen = !player.isFrozen),
  slowDownServer: ({ fileServer }) => (fileServer.startDelayMs = 700),
  deleteFile: ({ mediaLibrary }) => mediaLibrary.lookups.set("video-1", { status: "missing" }),
  offloadFile: ({ mediaLibrary }) => mediaLibrary.lookups.set("video-3", { status: "inCloud" }),
  clearHistory: ({ history }) => history.clear(),
};

export const ACTIONS = { ...USER_ACTIONS, ...DISRUPTIONS };

export interface RandomStep {
  actionName: string;
  /** How the TV replies from this step on. */
  replies: Partial<Record<PlaybackMethod, ScriptedReply>>;
  /** Null runs the next step in the same tick. */
  waitMs: number | null;
}

const replyArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constant<ScriptedReply>({}) },
  { weight: 3, arbitrary: fc.record({ delayMs: fc.integer({ min: 1, max: 4_900 }) }) },
  fc.constantFrom<ScriptedReply>(
    TIMEOUT_REPLY,
    { errorCode: "unreachable" },
    { errorCode: "commandRejected", delayMs: 300 },
    { isIgnored: true },
  ),
);

const stepArbitrary: fc.Arbitrary<RandomStep> = fc.record({
  actionName: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom("castQueue", "retry") },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(USER_ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(DISRUPTIONS)) },
  ),
  replies: fc.record({
    setMedia: replyArbitrary,
    play: replyArbitrary,
    pause: replyArbitrary,
    seek: replyArbitrary,
    stop: replyArbitrary,
    position: replyArbitrary,
  }),
  waitMs: fc.constantFrom(null, 0, 100, 1_000, 6_000, 35_000, 130_000),
});

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: "max" });
