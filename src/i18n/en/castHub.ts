export const castHub = {
  video: {
    title: "Video",
    detail: "Play a video on {{tvName}}",
    noTv: "Connect a TV to play a video",
    unsupported: "{{tvName}} can’t play videos",
  },
  photo: {
    title: "Photos",
    detail: "Show or run a slideshow",
    unsupported: "{{tvName}} can’t show photos",
  },
  mirror: {
    title: "Mirror screen",
    detail: "Show your whole screen",
    unsupported: "{{tvName}} can’t show your screen",
  },
  systemMirroring: {
    detail: "Use Screen Mirroring in Control Centre",
    title: "Mirror from Control Centre",
    message: "iPhone and iPad mirror by themselves, to a TV that has AirPlay.",
    openTitle: "Open Control Centre",
    openDetail: "Swipe down from the top right corner, or up from a Home button",
    tapTitle: "Tap Screen Mirroring",
    tapDetail: "It looks like two overlapping screens",
    chooseTitle: "Choose your TV",
    chooseDetail: "Enter the code if the TV shows one",
  },
  continueWatching: {
    title: "Continue watching",
    timeLeft: "{{time}} left",
    stoppedAt: "Stopped at {{time}}",
    remove: "Remove {{title}} from Continue watching",
    emptyTitle: "Nothing half-watched yet",
    emptyDetail: "Stop a video part-way and it waits here, ready to carry on.",
    noAccessTitle: "Your places are saved",
    noAccessDetail: "Open Video and allow access to carry on watching.",
  },
} as const;
