import { createContext, use } from "react"

import type { ColorToken } from "@/lib/theme/colorTokens"

export type ThemeColors = Record<ColorToken, string>

export const ThemeColorsContext = createContext<ThemeColors | null>(null)

/** Colour values for props that cannot take a class, such as an SVG fill. */
export function useThemeColors() {
  const colors = use(ThemeColorsContext)
  if (!colors) throw new Error("useThemeColors must be called inside ThemeProvider")
  return colors
}
