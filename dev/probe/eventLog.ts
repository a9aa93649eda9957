import type { HeadlessApp } from "../headless/headlessApp";

/** Prints one JSON line for each change of a TV or of the session. `ms` counts from this call. */
export function startEventLog({ deviceManager, engine }: HeadlessApp): void {
  const startedAt = performance.now();
  const lastEventsById = new Map<string, string>();

  function printIfChanged(id: string, event: object) {
    const serializedEvent = JSON.stringify(event);
    if (lastEventsById.get(id) === serializedEvent) return;
    lastEventsById.set(id, serializedEvent);
    console.log(JSON.stringify({ ms: Math.round(performance.now() - startedAt), ...event }));
  }

  deviceManager.tvs.subscribe((tvs) => {
    for (const { id, name, capabilities, isOnline } of tvs) {
      printIfChanged(id, { event: "device", name, capabilities, online: isOnline });
    }
  });

  engine.session.subscribe((session) => {
    if (!session) return;
    const { id, status, currentIndex: index, positionMs, durationMs, errorCode } = session;
    printIfChanged(id, { event: "session", status, index, positionMs, durationMs, errorCode });
  });
}
