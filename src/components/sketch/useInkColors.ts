import { useThemeColors } from "@/hooks/useThemeColors"
import type { Ink } from "@/lib/sketch/drawing"

/** The same in both themes, because a sketch is always on white. */
export function useInkColors(): Record<Ink, string> {
  const colors = useThemeColors()
  return {
    black: "black",
    blue: colors["blue-fill"],
    red: colors["red-fill"],
    green: colors["green-fill"],
    purple: colors["purple-fill"],
  }
}
