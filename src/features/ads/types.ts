import type { ReactNode } from "react";

export type AdPlacement = "devices" | "castHub" | "settings";

/** The boundary to an ad vendor. The app decides where and when; the vendor decides what. */
export interface AdSlot {
  /** Returns null when there is no ad, and the banner then takes no space. */
  showBanner(placement: AdPlacement): ReactNode;
  /** Resolves with whether an interstitial was shown. */
  maybeShowInterstitial(): Promise<boolean>;
}
