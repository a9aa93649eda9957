import type { WifiMonitor } from "../../../shared/system";
import type {
  CommandResult,
  SessionControls,
  SessionDriver,
  SessionPlan,
  TransportCommand,
} from "../sessionDriver";
import { getSessionErrorCode, isConnectionError, type SessionErrorCode } from "../sessionError";
import type { ActiveSession, SessionEndedEvent, SessionEndReason } from "../types";
import { createMediaLoader } from "./mediaLoader";
import { waitForRecovery } from "./recovery";
import { reduceSession, type SessionAction } from "./sessionReducer";
import type { SessionResources } from "./sessionResources";
import { createTargetResolver, type CastConnector } from "./sessionTarget";
import type { Transport } from "./transport";

interface SessionRunnerOptions<Driver> {
  plan: SessionPlan;
  initialSession: ActiveSession;
  connector: CastConnector;
  wifi: WifiMonitor;
  transport: Transport;
  resources: SessionResources;
  createDriver(controls: SessionControls): Driver;
  onChange(session: ActiveSession): void;
  onEnd(event: SessionEndedEvent): void;
}

export type SessionRunner = ReturnType<typeof createSessionRunner>;

/**
 * Runs one session as a series of attempts. A new attempt aborts the previous one, whose late
 * answers and failures are then ignored.
 */
export function createSessionRunner<Driver extends SessionDriver>(
  options: SessionRunnerOptions<Driver>,
) {
  const { plan, connector, wifi, transport, resources } = options;
  let session = options.initialSession;
  let attempt = new AbortController();

  const controls = { getSession: () => session, dispatch, loadItem, sendCommand, fail, end };
  const driver = options.createDriver(controls);
  const resolveTarget = createTargetResolver(connector, wifi, plan);
  const reconnectTv = () => resolveTarget(true);
  const loader = createMediaLoader({ driver, controls, transport, resources, reconnectTv });
  let pendingRelease = Promise.resolve();

  function dispatch(action: SessionAction) {
    const nextSession = reduceSession(session, action);
    if (nextSession === session) return;
    session = nextSession;
    options.onChange(session);
  }

  function beginAttempt(): AbortSignal {
    attempt.abort();
    attempt = new AbortController();
    return attempt.signal;
  }

  function handleFailure(error: unknown, signal: AbortSignal) {
    if (!signal.aborted) fail(getSessionErrorCode(error));
  }

  function startPlayback(action: SessionAction, needsReconnect: boolean) {
    if (session.endedAt !== null) return;
    const signal = beginAttempt();
    dispatch(action);
    // A subscriber may have ended the session in response to the change.
    if (signal.aborted) return;
    loader.holdBackgroundTask();
    resolveTarget(needsReconnect)
      .then((target) => loader.playMedia(target, signal))
      .catch((error: unknown) => handleFailure(error, signal));
  }

  /** An unreachable TV may have restarted on another port or address. */
  const isLinkStale = () => session.errorCode === "tvUnreachable";

  function loadItem(index: number, positionMs = 0) {
    loader.forgetLoadedMedia();
    startPlayback({ type: "itemSelected", index, positionMs }, isLinkStale());
  }

  function retry() {
    if (session.status === "error") startPlayback({ type: "retried" }, isLinkStale());
  }

  async function sendCommand(command: TransportCommand): Promise<CommandResult> {
    const { signal } = attempt;
    try {
      return await transport.sendCommand(command, signal);
    } catch (error) {
      handleFailure(error, signal);
      return "dropped";
    }
  }

  async function recoverOrRelease(signal: AbortSignal) {
    const isRecoverable = async () =>
      connector.connection.getState() !== null && (await loader.readRejoinableStatus()) !== null;
    const hasRecovered = await waitForRecovery(isRecoverable, signal);
    if (signal.aborted) return;
    if (hasRecovered) startPlayback({ type: "retried" }, false);
    else await loader.releaseMedia({ sendStop: false });
  }

  function fail(errorCode: SessionErrorCode) {
    if (session.endedAt !== null) return;
    if (session.status === "error") return dispatch({ type: "failed", errorCode });
    const signal = beginAttempt();
    dispatch({ type: "failed", errorCode });
    if (signal.aborted) return;
    if (isConnectionError(errorCode) && loader.canRejoin()) void recoverOrRelease(signal);
    else void loader.releaseMedia({ sendStop: !isConnectionError(errorCode) });
  }

  /** Resolves once the session's resources are released, however often it is called. */
  function end(reason: SessionEndReason, { sendStop = true } = {}): Promise<void> {
    if (session.endedAt !== null) return pendingRelease;
    attempt.abort();
    if (reason === "takenOver") transport.forgetMedia();
    pendingRelease = loader.releaseMedia({ sendStop });
    dispatch({ type: "ended", endedAt: Date.now() });
    options.onEnd({ session, reason });
    return pendingRelease;
  }

  return { driver, dispatch, loadItem, retry, fail, end };
}
