import { createDeferred } from "../../shared/async";
import { isTvError } from "../../tv/errors";
import type { Device } from "./deviceRecord";
import { locateDevice, type LocatorDependencies } from "./locateDevice";
import type { PairingLossReason } from "./pairing";
import { createTvLinks, type LinkDependencies } from "./tvLinks";

/** A remote service that is discovered later than this after the tap does not start pairing. */
const PAIRING_WINDOW_MS = 5_000;

export type AttemptDependencies = LinkDependencies & LocatorDependencies;

interface AttemptOptions {
  tvId: string;
  /** False for automatic connects, which must not put a code or prompt on the TV. */
  isUserInitiated: boolean;
  onLinksChanged(): void;
  /** No link opened. `error` is null when nothing failed, as when pairing was dismissed. */
  onFailed(error: unknown): void;
  /** The remote link that the user asked for failed while the TV stays connected. */
  onRemoteFailed(error: unknown): void;
}

export type ConnectionAttempt = ReturnType<typeof createConnectionAttempt>;

const isRemote = (device: Device) => device.protocol === "tvRemote";
const getEndpoint = ({ host, port, controlUrls }: Device) =>
  JSON.stringify([host, port, controlUrls]);

/**
 * Opens every service of one TV in parallel, including services that appear or move later.
 * The TV counts as connected from its first link until `close`, after which no callback runs.
 */
export function createConnectionAttempt(
  dependencies: AttemptDependencies,
  options: AttemptOptions,
) {
  const { registry, sightings } = dependencies;
  const { tvId, isUserInitiated } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const { links, openLink, offerPairing } = createTvLinks(dependencies, signal);
  const tasksByKey = new Map<string, Promise<void>>();
  const attemptedEndpoints = new Map<string, string>();
  const outcome = createDeferred<boolean>();
  const startedAt = Date.now();
  const errors: unknown[] = [];
  let isConnected = false;
  let isOpeningMediaLinks = true;

  const hasLink = (device: Device) => links.getState().some((link) => link.deviceId === device.id);

  /** Runs at most one task per device, and fails the attempt when the last one leaves no link. */
  function runTask(device: Device, reportsFailure: boolean, task: () => Promise<void>) {
    const runningTask = tasksByKey.get(device.discoveryKey);
    if (runningTask) return runningTask;
    const newTask = task()
      .catch((error: unknown) => {
        if (!isConnected) errors.push(error);
        if (reportsFailure && isRemote(device)) void reportRemoteFailure(error);
      })
      .then(() => {
        tasksByKey.delete(device.discoveryKey);
        if (isConnected || signal.aborted || tasksByKey.size > 0) return;
        const specificError = errors.find((error) => !isTvError(error, "unreachable"));
        options.onFailed(specificError ?? errors[0] ?? null);
      });
    tasksByKey.set(device.discoveryKey, newTask);
    return newTask;
  }

  async function reportRemoteFailure(error: unknown) {
    if ((await outcome.promise) && !signal.aborted) options.onRemoteFailed(error);
  }

  function openEndpoint(device: Device, allowsPairing: boolean) {
    attemptedEndpoints.set(device.discoveryKey, getEndpoint(device));
    return openLink(device, allowsPairing);
  }

  /** Opens the services that match `filter` and have no link. Resolves once all have settled. */
  async function openServices(filter: (device: Device) => boolean, allowsPairing: boolean) {
    const devices = registry.getTvDevices(tvId).filter((item) => filter(item) && !hasLink(item));
    await Promise.all(
      devices.map((device) =>
        runTask(device, allowsPairing, async () =>
          openEndpoint(await locateDevice(dependencies, device, signal), allowsPairing),
        ),
      ),
    );
  }

  function handleSighting(device: Device) {
    if (device.tvId !== tvId) return;
    const isNewEndpoint = attemptedEndpoints.get(device.discoveryKey) !== getEndpoint(device);
    // A remote link is not tried again, because connecting can wake the TV or show its prompt.
    const needsMediaLink = isConnected && !isRemote(device) && !hasLink(device);
    if (!isNewEndpoint && !needsMediaLink) return;
    const allowsPairing = isUserInitiated && Date.now() - startedAt < PAIRING_WINDOW_MS;
    void runTask(device, allowsPairing, () => openEndpoint(device, allowsPairing));
  }

  function handleLinksChanged() {
    if (!isConnected && links.getState().length === 0) return;
    isConnected = true;
    options.onLinksChanged();
    outcome.resolve(true);
  }

  const subscriptions = [sightings.subscribe(handleSighting), links.subscribe(handleLinksChanged)];
  const openMediaLinks = () => openServices((device) => !isRemote(device), false);
  const mediaLinksSettled = openMediaLinks().finally(() => (isOpeningMediaLinks = false));
  const remoteLinkSettled = openServices(isRemote, isUserInitiated);

  async function openRemoteLink() {
    // The task of an automatic connect does not pair, so joining it would lose this request.
    if (!isUserInitiated) await remoteLinkSettled;
    if (!signal.aborted) await openServices(isRemote, true);
  }

  return {
    tvId,
    isUserInitiated,
    /** True at the first link; false if the attempt is closed before that. */
    outcome: outcome.promise,
    mediaLinksSettled,
    isConnected: () => isConnected,
    isInFlight: () => !isConnected || isOpeningMediaLinks,
    getLinks: links.getState,
    openMediaLinks,
    openRemoteLink,
    offerPairing(device: Device, lossReason: PairingLossReason) {
      if (hasLink(device)) void runTask(device, true, () => offerPairing(device, lossReason));
    },
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      abortController.abort();
      outcome.resolve(false);
    },
  };
}
