import { array, boolean, number, object, string, type InferType } from "yup"

import { LANGUAGES } from "@/lib/i18n"

export const settingsSchema = object({
  lockEnabled: boolean().default(false),
  hideOnLockScreen: boolean().default(true),
  /** Whether the watch receives the people list while the app lock is on. */
  shareWithWatchWhenLocked: boolean().default(false),
  aiHookEnabled: boolean().default(true),
  defaultOffsetsMin: array(number().integer().positive().required()).default(() => [
    60, 1440, 10080,
  ]),
  defaultMode: string()
    .oneOf(["show", "quiz"] as const)
    .default("quiz"),
  /** Whether the notification explanation and privacy choice have been answered. */
  hasAnsweredNotificationPrompt: boolean().default(false),
  showQuizPictures: boolean().default(true),
  theme: string()
    .oneOf(["system", "light", "dark"] as const)
    .default("system"),
  language: string()
    .oneOf(["system", ...LANGUAGES] as const)
    .default("system"),
})

export type Settings = InferType<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = settingsSchema.cast({})
