import type { TFunction } from "i18next"
import { number, object, string } from "yup"

const UNIT_MINUTES = { month: 43_200, week: 10_080, day: 1440, hour: 60, minute: 1 }

type IntervalUnit = keyof typeof UNIT_MINUTES

const { hour, day, week, month } = UNIT_MINUTES

export const PRESET_OFFSETS_MIN = [hour, day, week, month]

export const CUSTOM_UNITS = ["minute", "hour", "day", "week"] as const
export const MAX_CUSTOM_COUNT = 999

export const customIntervalSchema = object({
  count: number().integer().min(1).max(MAX_CUSTOM_COUNT).required(),
  unit: string().oneOf(CUSTOM_UNITS).required(),
})

export function convertToMinutes(count: number, unit: IntervalUnit) {
  return count * UNIT_MINUTES[unit]
}

/** "2 weeks": in the largest unit that divides `offsetMin`. */
export function formatInterval(t: TFunction, offsetMin: number) {
  const units = Object.keys(UNIT_MINUTES) as IntervalUnit[]
  const unit = units.find(candidate => offsetMin % UNIT_MINUTES[candidate] === 0) ?? "minute"
  return t(`reminders.intervals.${unit}`, { count: offsetMin / UNIT_MINUTES[unit] })
}

/** Ascending, without repeats. */
export function sortOffsets(offsetsMin: number[]) {
  return [...new Set(offsetsMin)].sort((first, second) => first - second)
}

export function setOffsetSelected(offsetsMin: number[], offsetMin: number, isSelected: boolean) {
  const otherOffsets = offsetsMin.filter(other => other !== offsetMin)
  return sortOffsets(isSelected ? [...otherOffsets, offsetMin] : otherOffsets)
}
