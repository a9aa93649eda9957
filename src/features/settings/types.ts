import { z } from "zod";

export const TAB_NAMES = ["Devices", "Cast", "Remote", "Settings"] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const MIRROR_QUALITIES = ["auto", "720p", "1080p"] as const;
export type MirrorQuality = (typeof MIRROR_QUALITIES)[number];

export const TOUCHPAD_SENSITIVITIES = [1, 2, 3, 4, 5] as const;
export const THEME_SETTINGS = ["system", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["system", "en", "zh-Hans"] as const;

/** Each field falls back to its default separately, so one invalid value loses no other. */
export const settingsSchema = z.object({
  autoReconnect: z.boolean().catch(true),
  mirrorQuality: z.enum(MIRROR_QUALITIES).catch("auto"),
  touchpadSensitivity: z.literal(TOUCHPAD_SENSITIVITIES).catch(3),
  haptics: z.boolean().catch(true),
  theme: z.enum(THEME_SETTINGS).catch("system"),
  language: z.enum(LANGUAGE_SETTINGS).catch("system"),
  onboardingDone: z.boolean().catch(false),
  lastDeviceId: z.string().nullable().catch(null),
  /** Milliseconds since the Unix epoch, like every stored timestamp. */
  lastAdShownAt: z.number().nullable().catch(null),
  lastTab: z.enum(TAB_NAMES).catch("Devices"),
});

export type Settings = z.infer<typeof settingsSchema>;
