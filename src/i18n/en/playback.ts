export const playback = {
  title: "Now Playing",
  minimise: "Minimise",
  notificationTitle: "Casting to {{tv}}",
  play: "Play",
  pause: "Pause",
  previous: "Previous",
  next: "Next",
  skipBack: "Back {{seconds}} seconds",
  skipForward: "Forward {{seconds}} seconds",
  position: "Position",
  positionValue: "{{position}} of {{duration}}",
  status: {
    downloading: "Downloading from iCloud…",
    loading: "Starting on {{tv}}…",
    playing: "Playing on {{tv}}",
    paused: "Paused on {{tv}}",
  },
  formatWarning: "{{tv}} may not play {{format}} videos",
  keepOpen: "Keep Sofabeam open: the TV plays from this phone, so the screen stays on.",
  volume: {
    label: "TV volume",
    down: "Volume down",
    up: "Volume up",
    unavailable: "Use the TV’s own remote to change the volume",
  },
  queue: {
    title: "Queue",
    upNext: "Up next · {{number}} of {{total}}",
    nextInList: "Up next in your list",
    automatic: "These play one after another.",
    manual: "Each plays only when you choose it.",
    current: "Now playing",
    edit: "Edit",
    done: "Done",
    moveUp: "Move {{title}} up",
    moveDown: "Move {{title}} down",
    remove: "Remove {{title}}",
  },
  notices: {
    resumed: "Resumed from {{position}}",
    startOver: "Start over",
    pauseDeclined: "The TV can’t pause this video.",
    seekDeclined: "The TV can’t skip to that point.",
    takenOver: "{{tv}} is now playing something else.",
    stoppedOnTv: "Stopped on {{tv}}.",
  },
  miniBar: {
    connected: "Connected",
    disconnect: "Disconnect",
    open: "Open {{title}}, {{detail}}",
    starting: "Starting…",
    photo: "Photo {{number}} of {{total}}",
    mirror: "Mirroring this screen",
  },
  chooseAnother: "Choose another",
  wifiSettings: "Wi-Fi settings",
  quotedTitle: "“{{title}}”",
  yourScreen: "your screen",
  errors: {
    tvUnreachable: {
      title: "Can’t reach {{tv}}",
      message: "Check that the TV is on and on the same Wi-Fi as this phone, then retry.",
    },
    wifiLost: {
      title: "Wi-Fi connection lost",
      message: "Join the same Wi-Fi as {{tv}}, then retry to carry on.",
    },
    addressChanged: {
      title: "This phone’s network changed",
      message: "Check that it’s on the same Wi-Fi as {{tv}}, then retry to carry on.",
    },
    approvalDenied: {
      title: "{{tv}} didn’t allow casting",
      message: "Retry, and choose Allow when the TV asks.",
    },
    commandRejected: {
      title: "{{tv}} is busy",
      message: "Close any menu or app that’s open on the TV, then retry.",
    },
    mediaRejected: {
      title: "{{tv}} can’t play this",
      message: "The TV couldn’t show {{item}}. It may not support the format.",
    },
    noPicture: {
      title: "{{tv}} isn’t playing this",
      message:
        "The TV didn’t start {{item}}, or the picture froze. It may not support the format, the Wi-Fi may be weak, or a VPN on this phone may be in the way.",
    },
    fileMissing: {
      title: "This file is no longer on your phone",
      message: "{{item}} was moved or deleted. Choose another one.",
    },
    downloadFailed: {
      title: "Couldn’t download from iCloud",
      message:
        "{{item}} is only in iCloud. Check your internet connection and free space, then retry.",
    },
    photoUnreadable: {
      title: "Can’t open this photo",
      message: "{{item}} is damaged, deleted or still in iCloud. Choose another one.",
    },
    permissionDenied: {
      title: "Sofabeam can’t open this file",
      message: "Allow access to your photos and videos in Settings, then retry.",
    },
    captureFailed: {
      title: "Couldn’t share this screen",
      message: "Close any other app that records the screen, then retry.",
    },
    serverFailed: {
      title: "Couldn’t send this to {{tv}}",
      message:
        "This phone couldn’t share {{item}} on the network. Turn Wi-Fi off and on, then retry.",
    },
  },
} as const;
