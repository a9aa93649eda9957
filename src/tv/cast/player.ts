/** Finds and launches the Default Media Receiver, the player application of every Cast device. */
import { TvError } from "../errors";
import type { CastApplication, CastPayload, ReceiverStatus } from "./payloads";
import type { CastSession } from "./session";

const PLAYER_APP_ID = "CC1AD845";
const IDLE_SCREEN_APP_ID = "E8C28D3C";
const LAUNCH_TIMEOUT_MS = 30_000;
const LAUNCH_APPROVAL_TIMEOUT_MS = 90_000;

export function findPlayer({ applications }: ReceiverStatus): CastApplication | undefined {
  return applications.find(({ appId, transportId }) => appId === PLAYER_APP_ID && transportId);
}

export function hasOtherApplication({ applications }: ReceiverStatus): boolean {
  return applications.some(
    ({ appId, isIdleScreen }) => !isIdleScreen && appId !== IDLE_SCREEN_APP_ID,
  );
}

/** Throws if `payload` refuses the launch. */
function isApprovalPending(payload: CastPayload, requestId: number): boolean {
  if (payload.type !== "LAUNCH_STATUS" && payload.type !== "LAUNCH_ERROR") return false;
  if ((payload.launchRequestId ?? payload.requestId) !== requestId) return false;

  // Reports disagree on which of these fields carries the refusal.
  const details = [payload.status, payload.reason, payload.extendedError];
  if (details.includes("USER_NOT_ALLOWED")) {
    throw new TvError("approvalDenied", "The viewer denied the Cast LAUNCH");
  }
  if (payload.type === "LAUNCH_ERROR") {
    throw new TvError("commandRejected", `Cast LAUNCH failed with reason ${payload.reason}`);
  }
  return payload.status === "USER_PENDING_AUTHORIZATION";
}

/** Reuses a running player, because a second launch would blank the screen between items. */
export async function launchPlayer(session: CastSession): Promise<CastApplication> {
  const runningPlayer = findPlayer(await session.requestReceiver({ type: "GET_STATUS" }));
  if (runningPlayer) return runningPlayer;

  const requestId = session.sendToReceiver({ type: "LAUNCH", appId: PLAYER_APP_ID });
  let hasAskedViewer = false;

  function selectPlayer({ payload }: { payload: CastPayload }): CastApplication | undefined {
    if (isApprovalPending(payload, requestId)) hasAskedViewer = true;
    return payload.type === "RECEIVER_STATUS" ? findPlayer(payload.status) : undefined;
  }

  const player = await session.waitForMessage(selectPlayer, LAUNCH_TIMEOUT_MS);
  if (player) return player;
  if (!hasAskedViewer) {
    throw new TvError("unreachable", `Cast LAUNCH did not finish within ${LAUNCH_TIMEOUT_MS} ms`);
  }

  const remainingMs = LAUNCH_APPROVAL_TIMEOUT_MS - LAUNCH_TIMEOUT_MS;
  const approvedPlayer = await session.waitForMessage(selectPlayer, remainingMs);
  if (approvedPlayer) return approvedPlayer;
  throw new TvError(
    "approvalDenied",
    `Cast LAUNCH was not approved within ${LAUNCH_APPROVAL_TIMEOUT_MS} ms`,
  );
}
