import { StatusBar } from "expo-status-bar"
import { useLayoutEffect, type ReactNode } from "react"
import { Uniwind, useCSSVariable, useUniwind } from "uniwind"

import { ThemeColorsContext, type ThemeColors } from "@/hooks/useThemeColors"
import { useSettingsStore } from "@/lib/settings/store"
import { COLOR_TOKENS } from "@/lib/theme/colorTokens"

const VARIABLE_NAMES = COLOR_TOKENS.map(token => `--color-${token}`)

export function ThemeProvider({ children }: { children: ReactNode }) {
  const themeSetting = useSettingsStore(settings => settings.theme)
  const { theme } = useUniwind()
  const values = useCSSVariable(VARIABLE_NAMES)
  const colors = Object.fromEntries(COLOR_TOKENS.map((token, index) => [token, values[index]]))

  useLayoutEffect(() => Uniwind.setTheme(themeSetting), [themeSetting])

  return (
    <ThemeColorsContext value={colors as ThemeColors}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeColorsContext>
  )
}
