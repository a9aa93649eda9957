/** Colours of the illustrated landscapes. `ridges` run from the farthest to the nearest. */
export const SCENES = {
  sunset: {
    sky: ["#2b2d6e", "#96597a", "#ec8b5e"],
    sun: "#ffe3a3",
    ridges: ["#7d3f73", "#5b2f62", "#3c2350", "#1f1738"],
  },
  daylight: {
    sky: ["#5aa9d8", "#a6d2e6", "#d7e8e2"],
    sun: "#fffaf3",
    ridges: ["#62a08e", "#3f8072", "#2a6156", "#17403a"],
  },
  dawn: {
    sky: ["#c06c84", "#e29a97", "#f6c9a8"],
    sun: "#fff1dc",
    ridges: ["#8a5c85", "#6d4a76", "#513a64", "#35294f"],
  },
} as const;

export type SceneName = keyof typeof SCENES;
