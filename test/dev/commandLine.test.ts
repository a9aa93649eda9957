import { describe, expect, it } from "vitest";

import { parseCommandLine } from "../../dev/host/commandLine";

describe("the dev command line", () => {
  it("uses the simulated network and the samples by default", () => {
    expect(parseCommandLine([])).toMatchObject({ isLan: false, mediaDirectory: undefined });
  });

  it("reads every option", () => {
    expect(parseCommandLine(["--lan", "--port", "9000", "--media", __dirname])).toMatchObject({
      isLan: true,
      port: 9000,
      mediaDirectory: __dirname,
    });
  });

  it.each([
    ["--port", "80a"],
    ["--port", "65536"],
    ["--media", "package.json"],
    ["--media", "no-such-directory"],
    ["--unknown", "1"],
  ])("rejects %s %s with an error that names the option", (option, value) => {
    expect(() => parseCommandLine([option, value])).toThrow(option);
  });
});
