/** An AdSlot that records its calls. Self-contained, so a browser test can serialise it. */
export function createRecordingAdSlot() {
  const adSlot = {
    bannerPlacements: [] as string[],
    interstitialRequestCount: 0,
    getInterstitialResult: async () => true,
    showBanner(placement: string) {
      adSlot.bannerPlacements.push(placement);
      return null;
    },
    maybeShowInterstitial() {
      adSlot.interstitialRequestCount += 1;
      return adSlot.getInterstitialResult();
    },
  };
  return adSlot;
}
