import { SCENES } from "../../src/components/theme/scenes";

export interface SampleScene {
  sky: readonly [string, string, string];
  sun: string;
  ridges: readonly [string, string, string, string];
  hasStars?: boolean;
  hasTrees?: boolean;
  hasWater?: boolean;
}

export const SAMPLE_SCENES = {
  sunset: SCENES.sunset,
  dawn: { ...SCENES.dawn, hasTrees: true },
  lake: { ...SCENES.daylight, hasTrees: true, hasWater: true },
  desert: {
    sky: ["#f4b866", "#f8d395", "#fbe6c0"],
    sun: "#fffaf3",
    ridges: ["#dd8450", "#c2643c", "#96452f", "#632b23"],
  },
  night: {
    sky: ["#0a1730", "#15305a", "#27507f"],
    sun: "#e8f0ff",
    ridges: ["#35618f", "#22456e", "#152f50", "#08162b"],
    hasStars: true,
    hasTrees: true,
  },
  spring: {
    sky: ["#93c7ab", "#c9e0bd", "#f1f2cf"],
    sun: "#fffdf0",
    ridges: ["#84b073", "#5c9059", "#3c6f45", "#214a30"],
    hasTrees: true,
  },
  coast: {
    sky: ["#3f7fa8", "#9cb9c0", "#fbd3a4"],
    sun: "#fff4d8",
    ridges: ["#7590a8", "#52708f", "#2f4e6c", "#182f48"],
    hasWater: true,
  },
  autumn: {
    sky: ["#6f9bb3", "#d3c6ae", "#f7dcae"],
    sun: "#fff6e0",
    ridges: ["#cf9f63", "#b87238", "#8a4425", "#4d2419"],
    hasTrees: true,
  },
  snow: {
    sky: ["#6f93cc", "#a9bce0", "#ecd2d8"],
    sun: "#fffaf3",
    ridges: ["#f5f7fd", "#c6d3ec", "#8ca3cc", "#364b73"],
    hasTrees: true,
  },
} satisfies Record<string, SampleScene>;
