export const common = {
  appName: "Sofabeam",
  cancel: "Cancel",
  close: "Close",
  goBack: "Go back",
  loading: "Loading",
  openSettings: "Open settings",
  retry: "Retry",
  stop: "Stop",
  tabs: { Devices: "Devices", Cast: "Cast", Remote: "Remote", Settings: "Settings" },
  time: {
    hours: "{{hours}} h",
    hoursAndMinutes: "{{hours}} h {{minutes}} min",
    minutes: "{{minutes}} min",
    seconds: "{{seconds}} s",
    justNow: "just now",
  },
  saveFailed: "Couldn’t save your changes. Free up some space on this phone.",
  crash: {
    title: "Something went wrong",
    message: "Your TVs and settings are safe. Try again to carry on.",
    action: "Try again",
  },
} as const;
