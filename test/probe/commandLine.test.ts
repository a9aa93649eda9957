import { expect, it } from "vitest";

import { parseProbeCommand } from "../../dev/probe/commandLine";

it("scans the simulated TVs for 10 s by default", () => {
  expect(parseProbeCommand(["scan"])).toEqual({ name: "scan", isLan: false, durationMs: 10_000 });
});

it("accepts options before and between the files", () => {
  expect(parseProbeCommand(["--lan", "play", __filename, "--tv", "Den", __filename])).toEqual({
    name: "play",
    isLan: true,
    tvName: "Den",
    filePaths: [__filename, __filename],
  });
});

it.each([
  [[], "The command must be scan or play"],
  [["cast"], 'not "cast"'],
  [["scan", "--seconds", "soon"], '--seconds must be above 0 and at most 86400, not "soon"'],
  [["scan", "--seconds", "0"], "--seconds must be above 0"],
  [["scan", "--tv", "Den"], "--tv applies only to play"],
  [["scan", "film.mp4"], "scan takes no FILE"],
  [["scan", "--verbose"], "Unknown option '--verbose'"],
  [["play"], "play needs 1 to 200 files"],
  [["play", "missing.mp4"], 'missing.mp4" does not exist'],
  [["play", "."], "is not a file"],
  [["play", "film.mp4", "--seconds", "1"], "--seconds applies only to scan"],
])("rejects %j", (args, message) => {
  expect(() => parseProbeCommand(args)).toThrow(message);
});
