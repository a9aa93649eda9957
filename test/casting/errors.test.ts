import { describe, expect, it } from "vitest";

import { DOWNLOAD_DURATION_MS } from "./fakeServices";
import {
  advanceTime,
  createCastingHarness,
  createVideos,
  FILM,
  listOpenResources,
  STARTUP_MS,
  TIMEOUT_REPLY,
} from "./harness";

describe("the cause of an error", () => {
  it.each([
    ["unreachable", "tvUnreachable"],
    ["invalidResponse", "tvUnreachable"],
    ["mediaRejected", "mediaRejected"],
    ["commandRejected", "commandRejected"],
    ["approvalDenied", "approvalDenied"],
  ] as const)("a load that fails with %s is %s", async (errorCode, expectedCode) => {
    const app = await createCastingHarness();
    app.setReplies({ setMedia: { errorCode } });
    await app.startVideos([FILM]);

    expect(app.getSession()).toMatchObject({ status: "error", errorCode: expectedCode });
  });

  it.each([
    ["missing", "fileMissing"],
    ["permissionDenied", "permissionDenied"],
  ] as const)("a file lookup that gives %s is %s", async (status, expectedCode) => {
    const app = await createCastingHarness();
    app.mediaLibrary.lookups.set(FILM.id, { status });
    await app.startVideos([FILM]);

    expect(app.getSession().errorCode).toBe(expectedCode);
    expect(app.player.calls).toEqual([]);
  });

  it("a failed iCloud download is downloadFailed", async () => {
    const app = await createCastingHarness();
    app.mediaLibrary.lookups.set(FILM.id, { status: "inCloud" });
    app.mediaLibrary.canDownload = false;
    await app.startVideos([FILM]);
    await advanceTime(DOWNLOAD_DURATION_MS);

    expect(app.getSession().errorCode).toBe("downloadFailed");
  });

  it("a file server that cannot start is serverFailed", async () => {
    const app = await createCastingHarness();
    app.fileServer.canStart = false;
    await app.startVideos([FILM]);

    expect(app.getSession().errorCode).toBe("serverFailed");
  });

  it("a decoder failure during playback is mediaRejected", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    app.setTvStatus({ state: "failed" });
    await advanceTime(1_000);

    expect(app.getSession().errorCode).toBe("mediaRejected");
  });

  it("a command that times out is tvUnreachable", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    app.setReplies({ pause: TIMEOUT_REPLY });
    app.videos.pause();
    await advanceTime(5_000);

    expect(app.getSession().errorCode).toBe("tvUnreachable");
  });

  it("only the third missed poll in a row is tvUnreachable", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    app.setReplies({ position: { errorCode: "unreachable" } });
    await advanceTime(2_000);
    expect(app.getSession().status).toBe("playing");

    await advanceTime(1_000);
    expect(app.getSession().errorCode).toBe("tvUnreachable");
  });
});

describe("the error state", () => {
  it("ignores the late failure of a load that was superseded", async () => {
    const app = await createCastingHarness();
    app.setReplies({ setMedia: TIMEOUT_REPLY });
    await app.startVideos(createVideos(2));
    app.setReplies({});
    app.videos.skipToNext();
    await advanceTime(6_000);

    expect(app.getSession()).toMatchObject({ currentIndex: 1, status: "playing" });
  });

  it("stops the previous video when the next file is missing", async () => {
    const app = await createCastingHarness();
    await app.startVideos(createVideos(1));
    app.mediaLibrary.lookups.set(FILM.id, { status: "missing" });
    await app.startVideos([FILM]);

    expect(app.player.status.state).toBe("stopped");
    expect(listOpenResources(app)).toEqual([]);
  });

  it("loads the video again on Retry after it was stuck at 0:00", async () => {
    const app = await createCastingHarness();
    app.player.isFrozen = true;
    await app.startVideos([FILM]);
    await advanceTime(30_000);
    app.player.isFrozen = false;
    app.engine.retry();
    await advanceTime(STARTUP_MS);

    expect(app.getCalls("setMedia")).toHaveLength(2);
    expect(app.getSession().status).toBe("playing");
  });

  it("leaves another sender's media playing when a failed session is closed", async () => {
    const app = await createCastingHarness();
    await app.startVideos([FILM]);
    app.setPhoneAddress(null);
    app.setTvStatus({ url: "http://192.168.1.77:8200/other.mp4" });
    await app.engine.stop();

    expect(app.getCalls("stop")).toEqual([]);
    expect(app.endedEvents).toMatchObject([{ session: { status: "error" } }]);
  });
});
