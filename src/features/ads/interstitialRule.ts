import { ignoreError } from "../../shared/async";
import type { ForegroundMonitor } from "../../shared/system";
import type { CastEngine, SessionEndedEvent, SessionEndReason } from "../casting/types";
import type { SettingsStore } from "../settings/storage";
import type { AdSlot } from "./types";

const MIN_INTERSTITIAL_INTERVAL_MS = 10 * 60_000;

/** Endings after which the viewer is done, as opposed to switching or being interrupted. */
const STOP_REASONS: SessionEndReason[] = ["userStop", "finished", "stoppedOnTv", "disconnect"];

interface InterstitialDependencies {
  adSlot: AdSlot;
  engine: Pick<CastEngine, "ended">;
  settings: SettingsStore;
  foreground: ForegroundMonitor;
}

export function startInterstitialRule({
  adSlot,
  engine,
  settings,
  foreground,
}: InterstitialDependencies): void {
  let isRequestPending = false;

  function isInterstitialAllowed({ session, reason }: SessionEndedEvent): boolean {
    const { lastAdShownAt, lastTab } = settings.getState();
    const hasStopped = session.status === "stopped" && STOP_REASONS.includes(reason);
    const isIntervalOver =
      lastAdShownAt === null || Date.now() - lastAdShownAt >= MIN_INTERSTITIAL_INTERVAL_MS;
    // A session's screen closes when it stops, which uncovers the last tab.
    return hasStopped && isIntervalOver && foreground.getState() && lastTab !== "Remote";
  }

  engine.ended.subscribe(async (event) => {
    if (isRequestPending || !isInterstitialAllowed(event)) return;
    isRequestPending = true;
    const wasShown = await adSlot.maybeShowInterstitial().catch(ignoreError);
    isRequestPending = false;
    if (wasShown) settings.updateSettings({ lastAdShownAt: Date.now() });
  });
}
