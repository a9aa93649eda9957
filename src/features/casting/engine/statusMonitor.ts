import { sleep } from "../../../shared/async";
import type { TransportStatus } from "../../../tv/types";
import { SessionError } from "../sessionError";
import { isSameMediaUrl } from "./mediaUrl";

export const POLL_INTERVAL_MS = 1_000;
/** Shorter, because the spinner and the resume seek wait for the first movement. */
const LOADING_POLL_INTERVAL_MS = 250;
const FIRST_PICTURE_TIMEOUT_MS = 30_000;
const MAX_MISSED_POLLS = 3;

interface MonitorOptions {
  mediaUrl: string;
  signal: AbortSignal;
  readStatus(): Promise<TransportStatus | null>;
  isLoading(): boolean;
  onStatus(status: TransportStatus): void;
  onTakeover(): void;
}

/** Polls until `signal` aborts. Rejects when the TV stops answering or never shows the media. */
export async function monitorStatus(options: MonitorOptions): Promise<void> {
  const { mediaUrl, signal, readStatus, isLoading, onStatus, onTakeover } = options;
  const firstPictureDeadline = Date.now() + FIRST_PICTURE_TIMEOUT_MS;
  let hasReportedOwnUrl = false;
  let missedPollCount = 0;

  async function pollStatus(): Promise<TransportStatus | null> {
    try {
      const status = await readStatus();
      missedPollCount = 0;
      return status;
    } catch (cause) {
      missedPollCount += 1;
      if (missedPollCount >= MAX_MISSED_POLLS) throw new SessionError("tvUnreachable", { cause });
      return null;
    }
  }

  function routeStatus(status: TransportStatus) {
    const isForeignUrl = status.url !== null && !isSameMediaUrl(status.url, mediaUrl);
    if (status.state === "takenOver" || (isForeignUrl && hasReportedOwnUrl)) return onTakeover();
    // Just after a load, renderers still report the previous URL.
    if (isForeignUrl) return;
    hasReportedOwnUrl ||= status.url !== null;
    onStatus(status);
  }

  while (!signal.aborted) {
    const requestedAt = Date.now();
    const status = await pollStatus();
    if (status && !signal.aborted) routeStatus(status);
    if (isLoading() && Date.now() >= firstPictureDeadline) throw new SessionError("noPicture");

    const intervalMs =
      isLoading() && missedPollCount === 0 ? LOADING_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    // The phone's clock can be set back during a request.
    const elapsedMs = Math.max(Date.now() - requestedAt, 0);
    await sleep(Math.max(intervalMs - elapsedMs, 0), signal);
  }
}
