/** Exports the phone bundles and fails if one contains a module from dev/ or test/. */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PLATFORMS = ["android", "ios"];

function exportBundles(outputDirectory: string) {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", outputDirectory, "--source-maps"],
  ];
  // The Hermes compiler for Linux is built for x64 only.
  if (process.platform === "linux" && process.arch !== "x64") exportArguments.push("--no-bytecode");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...exportArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Returns paths relative to the project root. */
function readModulePaths(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), "utf8"))
    .flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources)
    .map((source) => source.replace(PROJECT_ROOT, "").replace(/^\//, ""));
}

function checkModulePaths(platform: string, modulePaths: string[]) {
  // Guards against a change in the path format, which would make the next check pass vacuously.
  if (!modulePaths.includes("src/app/App.tsx")) {
    throw new Error(`The ${platform} source map does not list src/app/App.tsx`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) => /^(dev|test)\//.test(modulePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(", ")}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "sofabeam-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkModulePaths(platform, readModulePaths(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
