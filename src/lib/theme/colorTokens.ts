import { HUES } from "./hues"

const NEUTRAL_TOKENS = [
  "background",
  "card",
  "foreground",
  "muted-foreground",
  "muted",
  "border",
  "on-fill",
] as const

/** The `--color-*` variables of `global.css` that props, not classes, need. */
export const COLOR_TOKENS = [
  ...NEUTRAL_TOKENS,
  ...HUES.flatMap(hue => [`${hue}-fill`, `${hue}-surface`, `${hue}-label`] as const),
]

export type ColorToken = (typeof COLOR_TOKENS)[number]
