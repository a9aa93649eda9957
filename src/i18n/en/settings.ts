export const settings = {
  groups: { casting: "Casting", remote: "Remote", appearance: "Appearance", data: "Your data" },
  autoReconnect: { title: "Auto-reconnect", detail: "To the last TV you used" },
  mirrorQuality: "Mirror quality",
  haptics: "Haptics",
  touchpadSensitivity: "Touchpad sensitivity",
  theme: { title: "Theme", system: "System", light: "Light", dark: "Dark" },
  language: { title: "Language", system: "System", en: "English", "zh-Hans": "简体中文" },
  clearDevices: {
    title: "Clear remembered devices",
    question: "Clear remembered devices?",
    consequence: "Sofabeam disconnects and forgets every TV, with its name and pairing.",
    confirm: "Clear devices",
    done: "Remembered devices cleared",
  },
  clearHistory: {
    title: "Clear history",
    question: "Clear history?",
    consequence:
      "Sofabeam forgets what you cast and where you stopped. Your files stay as they are.",
    confirm: "Clear history",
    done: "History cleared",
  },
  about: {
    title: "About",
    version: "Version {{version}}",
    independence:
      "Sofabeam is independent and not affiliated with any TV brand, streaming platform or device maker.",
    privacyCaption: "What stays private",
    noAccount: { title: "No account", detail: "There is no sign-in, tracking or analytics." },
    localOnly: {
      title: "Nothing is uploaded",
      detail: "Videos, photos and your screen go straight to your TV over your Wi-Fi.",
    },
    onDevice: {
      title: "Kept on this phone",
      detail: "Your TVs, settings and history. Pairings are in secure storage.",
    },
    tvCaption: "Which TVs work",
    casting: {
      title: "Videos and photos",
      detail: "TVs with DLNA or Google Cast. The TV decides which video formats play.",
    },
    mirroring: { title: "Mirroring", detail: "The same TVs, from an Android phone." },
    remote: {
      title: "Remote",
      detail: "Android TV, Google TV, LG webOS, and Samsung from 2016 on.",
    },
  },
} as const;
