import { useEffect, useMemo, useRef, useState, type CSSProperties } from "react";

import { StatusMessage } from "../../src/components/StatusMessage";
import { ignoreError } from "../../src/shared/async";
import type { Subscribable } from "../../src/shared/emitter";
import { LiveStreamView } from "../mirror/LiveStreamView";
import { getTvMediaUrl } from "../rpc/endpoints";
import type { TvState } from "../rpc/types";
import { useHost, useSimulationState } from "./hostContext";
import { TvHomeMenu } from "./TvHomeMenu";

const SYNC_INTERVAL_MS = 1_000;
const MAX_DRIFT_SECONDS = 0.5;

const FIT_SCREEN: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "contain",
};

/** The TV's clock runs in the host process; the video element follows it. */
function TvVideo({ tv, src }: { tv: TvState; src: string }) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { capturedAt } = useSimulationState();

  useEffect(() => {
    function syncVideo() {
      const video = videoRef.current;
      if (!video) return;
      const isPlaying = tv.playback.state === "playing";
      const seconds = (tv.playback.positionMs + (isPlaying ? Date.now() - capturedAt : 0)) / 1000;
      if (!video.seeking && Math.abs(video.currentTime - seconds) > MAX_DRIFT_SECONDS)
        video.currentTime = seconds;
      video.volume = tv.volume / tv.maxVolume;
      // A pause or a change of source interrupts play(), and the next sync calls it again.
      if (isPlaying) video.play().catch(ignoreError);
      else video.pause();
    }
    syncVideo();
    const timer = setInterval(syncVideo, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tv, capturedAt]);

  if (hasFailed) {
    return (
      <StatusMessage
        icon="film"
        title="No picture"
        message="The phone is out of reach, or this browser can’t show the format. The TV’s clock runs on."
      />
    );
  }
  return (
    <video
      ref={videoRef}
      src={src}
      muted={tv.isMuted}
      playsInline
      onError={() => setHasFailed(true)}
      style={FIT_SCREEN}
    />
  );
}

function TvLiveStream({ tvName }: { tvName: string }) {
  const host = useHost();
  const data = useMemo<Subscribable<Uint8Array>>(
    () => ({
      subscribe: (listener) =>
        host.subscribe((event) => {
          if (event.type === "liveDataReceived" && event.tvName === tvName) listener(event.data);
        }),
    }),
    [host, tvName],
  );
  return <LiveStreamView data={data} style={FIT_SCREEN} />;
}

export function TvPicture({ tv }: { tv: TvState }) {
  const { isWifiOn } = useSimulationState().switches;
  const { state, media } = tv.playback;
  if (!media || state === "ended") return <TvHomeMenu focus={tv.focus} />;
  if (state === "failed") {
    return (
      <StatusMessage
        icon="warning"
        iconColor="warning"
        title="Can’t play this"
        message={media.title}
      />
    );
  }

  const src = getTvMediaUrl(tv.name, media.url);
  switch (media.kind) {
    case "video":
      // A video element does not recover from a network error, so a change of Wi-Fi replaces it.
      return <TvVideo key={`${src} ${isWifiOn}`} tv={tv} src={src} />;
    case "photo":
      return <img src={src} alt={media.title} style={FIT_SCREEN} />;
    case "live":
      return <TvLiveStream key={src} tvName={tv.name} />;
  }
}
