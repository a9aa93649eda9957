export const mirror = {
  title: "Mirror screen",
  setupHeadline: "Show this screen on\n{{tvName}}",
  quality: "Quality",
  qualities: { auto: "Auto", "720p": "720p", "1080p": "1080p" },
  start: "Start",
  facts: {
    visibility: {
      title: "Everything is shown",
      detail: "Notifications too. Protected video stays black.",
    },
    sound: { title: "Sound stays on the phone", detail: "The TV gets only the picture" },
    delay: { title: "Expect a short delay", detail: "How long depends on the TV" },
    otherApps: { title: "Open any app", detail: "Mirroring carries on outside Sofabeam" },
    rotation: { title: "Turn your phone sideways", detail: "The picture gets bigger on the TV" },
    stopping: { title: "Stop from anywhere", detail: "Use the notification, or lock your phone" },
  },
  status: {
    starting: "Starting on {{tvName}}",
    live: "Mirroring to {{tvName}}",
    paused: "Paused on {{tvName}}",
  },
  waitingForTv: "This can take a few seconds",
  qualityInUse: "Quality: {{quality}}",
  notices: {
    consentRefused: {
      title: "Mirroring didn’t start",
      detail: "It needs your permission to share the screen. Try again and allow it.",
    },
    captureUnavailable: {
      title: "Couldn’t ask to share the screen",
      detail: "Screen sharing may be turned off on this phone. Try again.",
    },
    screenLocked: {
      title: "Mirroring stopped",
      detail: "Your phone locked. Tap Start to carry on.",
    },
    endedBySystem: {
      title: "Your phone ended screen sharing",
      detail: "Tap Start to carry on.",
    },
  },
  noTv: {
    title: "Connect a TV to mirror",
    message: "Choose a TV that can show your phone’s screen.",
    action: "Go to Devices",
  },
  notification: {
    channelName: "Screen mirroring",
    title: "Mirroring to {{tvName}}",
    description: "Everything on your screen is shown on the TV",
  },
  streamTitle: "Phone screen",
} as const;
