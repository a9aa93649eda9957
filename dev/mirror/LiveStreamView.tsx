import { useEffect, useRef, type CSSProperties } from "react";

import type { Subscribable } from "../../src/shared/emitter";
import { createStreamPlayer } from "./streamPlayer";

interface LiveStreamViewProps {
  /** The MPEG-TS bytes that the simulated TV has fetched. */
  data: Subscribable<Uint8Array>;
  style: CSSProperties;
}

export function LiveStreamView({ data, style }: LiveStreamViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvasRef.current) return;
    const player = createStreamPlayer(canvasRef.current);
    const unsubscribe = data.subscribe(player.appendData);
    return () => {
      unsubscribe();
      player.close();
    };
  }, [data]);

  return <canvas ref={canvasRef} role="img" aria-label="Live stream" style={style} />;
}
