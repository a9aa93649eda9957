import { createEmitter } from "../../../shared/emitter";
import { createUuid, type GetRandomBytes } from "../../../shared/random";
import { createStore } from "../../../shared/store";
import type { WifiMonitor } from "../../../shared/system";
import type { BackgroundTask, FileServer } from "../services";
import type { SessionPlan } from "../sessionDriver";
import type { ActiveSession, CastEngine, SessionEndedEvent } from "../types";
import { createSessionResources } from "./sessionResources";
import { createSessionRunner, type SessionRunner } from "./sessionRunner";
import type { CastConnector } from "./sessionTarget";
import { createTransport, type PlaybackGateway, type Transport } from "./transport";

export interface CastEngineOptions {
  gateway: PlaybackGateway;
  connector: CastConnector;
  fileServer: FileServer;
  backgroundTask: BackgroundTask;
  wifi: WifiMonitor;
  getRandomBytes: GetRandomBytes;
}

function createInitialSession(id: string, tvName: string, plan: SessionPlan): ActiveSession {
  const { kind, link, items = [], currentIndex = 0, positionMs = 0, autoAdvance = false } = plan;
  return {
    id,
    deviceId: link.deviceId,
    tvName,
    kind,
    items,
    currentIndex,
    autoAdvance,
    positionMs,
    durationMs: 0,
    status: "starting",
    loadStage: "loading",
    startedAt: Date.now(),
    endedAt: null,
    errorCode: null,
  };
}

/** Holds the one active session and connects it to Wi-Fi and connection changes. */
export function createCastEngine(options: CastEngineOptions): Omit<CastEngine, "recordRemoteUse"> {
  const { gateway, connector, wifi, getRandomBytes } = options;
  const store = createStore<ActiveSession | null>(null);
  const ended = createEmitter<SessionEndedEvent>();
  const resources = createSessionResources(options.fileServer, options.backgroundTask);
  const transports = new Map<string, Transport>();
  /** Kept after the session ends, so that `stop` can await its clean-up. */
  let latest: { runner: SessionRunner; transport: Transport; tvId: string } | null = null;

  function getTransport(discoveryKey: string): Transport {
    const transport = transports.get(discoveryKey) ?? createTransport(gateway, discoveryKey);
    transports.set(discoveryKey, transport);
    return transport;
  }

  function handleEnd(event: SessionEndedEvent) {
    if (store.getState()?.id === event.session.id) store.setState(null);
    ended.emit(event);
  }

  wifi.subscribe(({ address }, previous) => {
    if (address === previous.address || previous.address === null) return;
    latest?.runner.fail(address === null ? "wifiLost" : "addressChanged");
  });

  connector.connection.subscribe((connection) => {
    if (!connection || !latest) return;
    const { runner, tvId } = latest;
    if (connection.tvId === tvId) runner.dispatch({ type: "tvRenamed", tvName: connection.name });
    // No disconnect hook runs when the session's TV had already lost its connection.
    else void runner.end("switchTv", { sendStop: false });
  });

  connector.addDisconnectHook(async (reason) => latest?.runner.end(reason));

  return {
    session: store,
    ended,
    retry: () => latest?.runner.retry(),
    stop: async () => latest?.runner.end("userStop"),
    startSession(plan, createDriver) {
      const connection = connector.connection.getState();
      if (!connection) return null;
      const transport = getTransport(plan.link.discoveryKey);
      // On the same device the new media replaces the old; a Stop in between would flash its menu.
      void latest?.runner.end("replaced", { sendStop: latest.transport !== transport });

      const initialSession = createInitialSession(
        createUuid(getRandomBytes),
        connection.name,
        plan,
      );
      const runner = createSessionRunner({
        plan,
        initialSession,
        connector,
        wifi,
        transport,
        resources,
        createDriver,
        onChange: store.setState,
        onEnd: handleEnd,
      });
      latest = { runner, transport, tvId: connection.tvId };
      runner.loadItem(initialSession.currentIndex, initialSession.positionMs);
      return runner.driver;
    },
  };
}
