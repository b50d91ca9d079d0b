import dayjs from "dayjs"
import customParseFormat from "dayjs/plugin/customParseFormat"
import { useState } from "react"
import { TextInput } from "react-native"

import type { DatePickerProps } from "@/services/datePicker"

dayjs.extend(customParseFormat)

const PATTERNS = { date: "YYYY-MM-DD", time: "HH:mm" }

/** A text field that takes "2027-01-31" or "18:30". */
export function FakeDatePicker({ mode, label, value, onChange }: DatePickerProps) {
  const [partialText, setPartialText] = useState<string | null>(null)

  function handleChange(text: string) {
    const parts = {
      date: dayjs(value).format(PATTERNS.date),
      time: dayjs(value).format(PATTERNS.time),
      [mode]: text,
    }
    const parsed = dayjs(`${parts.date} ${parts.time}`, `${PATTERNS.date} ${PATTERNS.time}`, true)
    setPartialText(parsed.isValid() ? null : text)
    if (parsed.isValid()) onChange(+parsed)
  }

  return (
    <TextInput
      aria-label={label}
      className="h-9 rounded-[10px] bg-muted text-center font-sans text-[15px] font-semibold text-foreground"
      style={{ width: mode === "date" ? 116 : 68 }}
      value={partialText ?? dayjs(value).format(PATTERNS[mode])}
      onChangeText={handleChange}
      onBlur={() => setPartialText(null)}
    />
  )
}
