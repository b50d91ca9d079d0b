import { createContext, use } from "react"

/** The colour behind a control: the screen's canvas, or the card of a sheet or dialog. */
export const SurfaceContext = createContext<"background" | "card">("background")

/** The background class that stands out from the current surface. */
export function useContrastingBackground() {
  return use(SurfaceContext) === "card" ? "bg-background" : "bg-card"
}
