import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import type { SessionStatus } from "../../src/features/casting/types";
import {
  advanceTime,
  createCastingHarness,
  listOpenResources,
  type CastingHarness,
} from "./harness";
import { ACTIONS, stepsArbitrary } from "./randomSteps";

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 150 };
/** Longer than any scripted reply or download. */
const SETTLE_MS = 60_000;

const NEXT_STATUSES: Record<SessionStatus, SessionStatus[]> = {
  starting: ["playing", "stopped", "error"],
  playing: ["paused", "stopped", "error"],
  paused: ["playing", "stopped", "error"],
  error: ["starting"],
  stopped: [],
};

/** `observe` runs before the random steps and returns the check to run after the final Stop. */
function assertForRandomSteps(observe: (app: CastingHarness) => () => void): Promise<void> {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await createCastingHarness();
    vi.clearAllTimers();
    const checkObservations = observe(app);
    for (const { actionName, replies, waitMs } of steps) {
      app.setReplies(replies);
      ACTIONS[actionName]?.(app);
      if (waitMs !== null) await advanceTime(waitMs);
    }
    void app.engine.stop();
    await advanceTime(SETTLE_MS);
    checkObservations();
  });
  return fc.assert(property, RUN_OPTIONS);
}

describe("under random actions, late replies and faults", () => {
  it("a session ends before the next one starts, and never returns", async () => {
    await assertForRandomSteps(({ engine }) => {
      const openIds = new Set<string>();
      let maxOpenCount = 0;
      engine.session.subscribe((session) => {
        if (session) maxOpenCount = Math.max(maxOpenCount, openIds.add(session.id).size);
      });
      engine.ended.subscribe(({ session }) => openIds.delete(session.id));
      return () => {
        expect(maxOpenCount).toBeLessThanOrEqual(1);
        expect([...openIds]).toEqual([]);
      };
    });
  });

  it("the status changes only along the allowed transitions", async () => {
    await assertForRandomSteps(({ engine }) => {
      const invalidChanges: string[] = [];
      engine.session.subscribe((session, previous) => {
        if (!session || session.status === previous?.status) return;
        const allowedStatuses = previous ? NEXT_STATUSES[previous.status] : ["starting"];
        if (allowedStatuses.includes(session.status)) return;
        invalidChanges.push(`${previous?.status} → ${session.status}`);
      });
      return () => expect(invalidChanges).toEqual([]);
    });
  });

  it("no server, background task or timer is left after the end", async () => {
    await assertForRandomSteps((app) => () => expect(listOpenResources(app)).toEqual([]));
  });

  it("media that is on the TV always has its server and background task", async () => {
    await assertForRandomSteps(({ engine, fileServer, backgroundTask }) => {
      let unservedCount = 0;
      engine.session.subscribe((session) => {
        const isOnTv = session?.status === "playing" && !session.loadStage;
        if (isOnTv && !(fileServer.config && backgroundTask.notification)) unservedCount += 1;
      });
      return () => expect(unservedCount).toBe(0);
    });
  });

  it("the TV never has two commands pending", async () => {
    await assertForRandomSteps(({ gateway }) => {
      let pendingCount = 0;
      let maxPendingCount = 0;
      function trackPending<Args extends unknown[]>(sendCommand: (...args: Args) => Promise<void>) {
        return (...args: Args) => {
          maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
          return sendCommand(...args).finally(() => (pendingCount -= 1));
        };
      }
      gateway.setMedia = trackPending(gateway.setMedia);
      gateway.seek = trackPending(gateway.seek);
      for (const name of ["play", "pause", "stop"] as const)
        gateway[name] = trackPending(gateway[name]);
      return () => expect(maxPendingCount).toBeLessThanOrEqual(1);
    });
  });
});
