import type { Locator } from "@playwright/test";

const SWIPE_STEP_COUNT = 3;

/** Sends real touch events to the centre of `target`, through the DevTools protocol. */
export async function createTouchscreen(target: Locator) {
  await target.waitFor();
  const box = await target.boundingBox();
  const page = target.page();
  const session = await page.context().newCDPSession(page);

  /** Each offset is one finger's horizontal distance from the centre. */
  function dispatchTouch(type: "touchStart" | "touchMove" | "touchEnd", ...offsets: number[]) {
    const touchPoints = offsets.map((offset, id) => ({
      id,
      x: box.x + box.width / 2 + offset,
      y: box.y + box.height / 2,
    }));
    return session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  return {
    dispatchTouch,
    /** Both events are sent at once, so that a slow machine cannot turn the tap into a hold. */
    async tapWithFingers(...offsets: number[]) {
      await Promise.all([dispatchTouch("touchStart", ...offsets), dispatchTouch("touchEnd")]);
    },
    async swipeBy(distance: number) {
      await dispatchTouch("touchStart", 0);
      for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
        await dispatchTouch("touchMove", (distance * step) / SWIPE_STEP_COUNT);
      }
      await dispatchTouch("touchEnd");
    },
  };
}
