import { InvalidBackupError } from "./errors"

const ISO_TIME_PATTERN =
  /^((?:\d{4}|[+-]\d{6})-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?:Z|([+-]\d\d)(?::?(\d\d))?)$/i

/** `Date.parse` turns 30 February into 2 March. */
function isCalendarDate(date: string) {
  return new Date(`${date}T00:00:00Z`).toJSON()?.startsWith(date) ?? false
}

/** Returns NaN unless `text` is an ISO 8601 time with a zone, without which it is ambiguous. */
function parseIsoTime(text: string) {
  const [, date, time, seconds = "00", fraction = "", zoneHours = "+00", zoneMinutes = "00"] =
    ISO_TIME_PATTERN.exec(text) ?? []
  if (!date || !isCalendarDate(date)) return NaN
  // The only form that every JavaScript engine must parse.
  const milliseconds = fraction.padEnd(3, "0").slice(0, 3)
  return Date.parse(`${date}T${time}:${seconds}.${milliseconds}${zoneHours}:${zoneMinutes}`)
}

/** Returns epoch milliseconds. `path` is the position of `value` in the file. */
export function decodeTime(value: unknown, path: string) {
  if (value === undefined || value === null) {
    throw new InvalidBackupError({ kind: "missingValue", path })
  }
  const timestamp = typeof value === "string" ? parseIsoTime(value) : NaN
  if (Number.isNaN(timestamp)) throw new InvalidBackupError({ kind: "invalidTime", path })
  return timestamp
}
