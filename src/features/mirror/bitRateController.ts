const MIN_BIT_RATE = 800_000;
const DECREASE_FACTOR = 0.6;
const INCREASE_FACTOR = 1.25;
/** The time without congestion before each increase. */
const RECOVERY_INTERVAL_MS = 20_000;

/** The Auto quality: lowers the bit rate sharply on congestion and raises it again slowly. */
export function createBitRateController(maxBitRate: number, setBitRate: (bitRate: number) => void) {
  let bitRate = maxBitRate;
  let recoveryTimer: ReturnType<typeof setTimeout> | undefined;

  function scaleBitRate(factor: number) {
    bitRate = Math.min(Math.max(Math.round(bitRate * factor), MIN_BIT_RATE), maxBitRate);
    setBitRate(bitRate);
    clearTimeout(recoveryTimer);
    if (bitRate < maxBitRate) {
      recoveryTimer = setTimeout(() => scaleBitRate(INCREASE_FACTOR), RECOVERY_INTERVAL_MS);
    }
  }

  return {
    reportCongestion: () => scaleBitRate(DECREASE_FACTOR),
    dispose: () => clearTimeout(recoveryTimer),
  };
}
