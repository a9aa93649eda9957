/** Renews the README's screenshots, or with --output captures every screen and state for review. */
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import sharp from "sharp";
import { z } from "zod";

import { i18n } from "../../src/i18n/instance";
import type { AppDriver } from "../browser/appDriver";
import { launchApp } from "../browser/launchApp";
import { DEFAULT_TVS } from "../tv/tvConfigs";
import { SCENARIOS, type ScenarioContext } from "./scenarios";

const README_DIRECTORY = path.join(__dirname, "../../docs/screenshots");
// prettier-ignore
const README_SCREENS = [
  "devices", "cast", "video-picker", "now-playing", "photo-viewer", "mirror", "remote", "settings",
];
const LONG_NAME_SUFFIX = " with a very long name that the owner typed in full (2024 edition)";
/** Covers transitions, image decoding and one position poll. */
const SETTLE_MS = 1_300;

const optionsSchema = z.object({
  output: z.string().optional(),
  width: z.coerce.number().int().positive().default(390),
  height: z.coerce.number().int().positive().default(844),
  theme: z.enum(["light", "dark"]).default("light"),
  language: z.enum(["en", "zh-Hans"]).default("en"),
  names: z.enum(["short", "long"]).default("short"),
});
type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const entries = Object.keys(optionsSchema.shape).map((name) => [name, { type: "string" }]);
  return optionsSchema.parse(parseArgs({ options: Object.fromEntries(entries) }).values);
}

function createScenarioContext(app: AppDriver, options: Options): ScenarioContext {
  const suffix = options.names === "long" ? LONG_NAME_SUFFIX : "";
  return {
    app,
    getTvName: (defaultName) => defaultName + suffix,
    async openApp({ settings, ...switches } = {}) {
      for (const title of ["Sunset at the ridge", "First snow"]) {
        await app.simulation.updateAsset(`${title}.mp4`, { fileName: `${title}${suffix}.mp4` });
      }
      await app.open({
        ...switches,
        view: "phone",
        tvs: DEFAULT_TVS.map((tv) => ({ ...tv, name: tv.name + suffix })),
        settings: { ...settings, language: options.language },
      });
    },
    clickControl(name, role = "button") {
      const pattern = new RegExp(`^${name.replace(/[()?+.]/g, "\\$&")}`);
      return app.page.getByRole(role, { name: pattern }).first().click();
    },
    async captureScreen(fileName) {
      await app.page.waitForTimeout(SETTLE_MS);
      if (!options.output && !README_SCREENS.includes(fileName)) return;
      await sharp(await app.page.screenshot())
        .webp({ quality: 88 })
        .toFile(path.join(options.output ?? README_DIRECTORY, `${fileName}.webp`));
    },
  };
}

async function captureScreenshots(options: Options) {
  await mkdir(options.output ?? README_DIRECTORY, { recursive: true });
  await i18n.changeLanguage(options.language);
  const launchedApp = await launchApp();
  try {
    for (const runScenario of SCENARIOS) {
      const app = await launchedApp.createDriver({
        viewport: { width: options.width, height: options.height },
        colorScheme: options.theme,
        deviceScaleFactor: options.output ? 1 : 2,
      });
      await runScenario(createScenarioContext(app, options));
      await app.close();
    }
  } finally {
    await launchedApp.close();
  }
}

void captureScreenshots(parseOptions());
