import { useAdSlot } from "../features/ads/context";
import type { AdPlacement } from "../features/ads/types";
import { useSessionKind } from "../features/casting/hooks";

/** Hidden during mirroring, when the banner would appear on the TV. */
export function AdBanner({ placement }: { placement: AdPlacement }) {
  const adSlot = useAdSlot();
  const isMirroring = useSessionKind() === "mirror";
  return isMirroring ? null : adSlot?.showBanner(placement);
}
