export const onboarding = {
  next: "Next",
  start: "Start",
  progress: "Step {{step}} of {{total}}",
  wifi: {
    title: "Your videos,\non the big screen",
    message: "Put your phone and TV on the same Wi‑Fi. Sofabeam finds the TV by itself.",
  },
  permission: {
    title: "Let Sofabeam\nlook for your TV",
    message: "If your phone asks for local network access, choose Allow. Nothing leaves your home.",
  },
  independence: {
    title: "One app,\nmany kinds of TV",
    message: "$t(settings.about.independence)",
  },
} as const;
