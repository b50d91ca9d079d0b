// Defined by TimeZoneEnvironment.
declare function setProcessTimeZone(timeZone: string): void

/** Switches to an IANA time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone)
}
