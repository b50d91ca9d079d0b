import type { ReactNode } from "react"

export type DatePickerProps = {
  mode: "date" | "time"
  label: string
  language: string
  /** Epoch milliseconds. A change of date keeps the time of day, and the reverse. */
  value: number
  minimumValue?: number
  maximumValue?: number
  onChange: (value: number) => void
  /** Draws the control on platforms whose picker is a dialog with no inline control. */
  renderTrigger: (openPicker: () => void) => ReactNode
}
