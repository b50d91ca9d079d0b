import { createContext, use } from "react"

import type { DateFormat } from "@/lib/time/dateFormat"

export const DateFormatContext = createContext<DateFormat | null>(null)

export function useDateFormat() {
  const dateFormat = use(DateFormatContext)
  if (!dateFormat) throw new Error("useDateFormat must be called inside TimeProvider")
  return dateFormat
}
