import { describe, expect, it } from "vitest";

import type { MirrorQuality } from "../../src/features/settings/types";
import { advanceTime } from "../casting/harness";
import { createMirrorHarness } from "./harness";

/** Returns a function that lists every bit rate set since the session started. */
async function startCongestedSession(quality: MirrorQuality, congestionCount: number) {
  const { screenCapture, startLiveSession, emitStreamEvents } = await createMirrorHarness();
  await startLiveSession(quality);
  await emitStreamEvents(...Array<"congested">(congestionCount).fill("congested"));
  return () => screenCapture.setBitRate.mock.calls.flat();
}

describe("the mirroring bit rate", () => {
  it("on Auto, falls each time the TV falls behind, down to a minimum", async () => {
    const getBitRates = await startCongestedSession("auto", 5);
    expect(getBitRates()).toEqual([2_400_000, 1_440_000, 864_000, 800_000, 800_000]);
  });

  it("on Auto, rises back in steps once the TV keeps up", async () => {
    const getBitRates = await startCongestedSession("auto", 1);
    await advanceTime(120_000);
    expect(getBitRates()).toEqual([2_400_000, 3_000_000, 3_750_000, 4_000_000]);
  });

  it.each(["720p", "1080p"] as const)("on %s, never changes", async (quality) => {
    const getBitRates = await startCongestedSession(quality, 3);
    expect(getBitRates()).toEqual([]);
  });
});
