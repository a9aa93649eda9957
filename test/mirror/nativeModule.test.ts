/** The Kotlin is not compiled by the tests, so these check how it is linked to everything else. */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";

const KOTLIN_DIRECTORY = "modules/screen-capture/android/src/main/java/app/sofabeam/screencapture";
const BACKGROUND_TASK_SOURCE =
  "node_modules/react-native-background-actions/android/src/main/java/com/asterinet/react/bgactions/RNBackgroundActionsTask.java";

/** The first capture group of each match, sorted. */
function findInFile(filePath: string, pattern: RegExp) {
  const matches = [...readFileSync(filePath, "utf8").matchAll(pattern)];
  if (matches.length === 0) throw new Error(`${filePath} has no match for ${pattern}`);
  return matches.map((match) => match[1]).sort();
}

describe("the screen capture module", () => {
  it("is autolinked on Android", () => {
    const command = ["expo-modules-autolinking", "resolve", "--platform", "android", "--json"];
    expect(execFileSync("npx", command, { encoding: "utf8" })).toContain(
      '"app.sofabeam.screencapture.ScreenCaptureModule"',
    );
  });

  it("defines the functions that the TypeScript adapter declares", () => {
    expect(
      findInFile(`${KOTLIN_DIRECTORY}/ScreenCaptureModule.kt`, /AsyncFunction\("(\w+)"\)/g),
    ).toEqual(findInFile("src/platform/screenCapture.ts", /^ {2}(\w+)\(.*\): Promise</gm));
  });

  it("shares the notification id of react-native-background-actions", () => {
    const idPattern = /NOTIFICATION_ID = (\d+)/g;
    expect(findInFile(`${KOTLIN_DIRECTORY}/CaptureService.kt`, idPattern)).toEqual(
      findInFile(BACKGROUND_TASK_SOURCE, idPattern),
    );
  });
});
