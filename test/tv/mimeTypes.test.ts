import { describe, expect, it } from "vitest";

import { getMimeTypeAliases, matchSinkMimeType } from "../../src/tv/mimeTypes";

const MKV = "video/x-matroska";

describe("matchSinkMimeType", () => {
  it("returns the TV's spelling of an alias", () => {
    expect(matchSinkMimeType(MKV, ["video/mp4", "video/x-mkv"])).toBe("video/x-mkv");
  });

  it("prefers the exact type to an alias that is listed earlier", () => {
    expect(matchSinkMimeType("video/mp4", ["video/quicktime", "video/mp4"])).toBe("video/mp4");
  });

  it("prefers an alias to a wildcard", () => {
    expect(matchSinkMimeType(MKV, ["*", "video/x-mkv"])).toBe("video/x-mkv");
  });

  it("keeps the TV's case and drops its parameters", () => {
    expect(matchSinkMimeType("video/mp2t", [" video/MP2T; rate=90000"])).toBe("video/MP2T");
  });

  it.each(["*", "*/*", "video/*"])("matches the wildcard %s", (wildcard) => {
    expect(matchSinkMimeType(MKV, [wildcard])).toBe(MKV);
  });

  it.each([[["video/mp4"]], [["audio/*"]], [[]]])(
    "does not match MKV against %j",
    (sinkMimeTypes) => {
      expect(matchSinkMimeType(MKV, sinkMimeTypes)).toBeNull();
    },
  );
});

describe("getMimeTypeAliases", () => {
  it("lists the other spellings of a container", () => {
    expect(getMimeTypeAliases("Video/X-MKV")).toEqual([MKV, "video/matroska"]);
  });

  it("is empty for a type with one spelling", () => {
    expect(getMimeTypeAliases("image/jpeg")).toEqual([]);
  });
});
