/** The device and operating system that the app runs on. */
export interface Host {
  deviceType: "phone" | "tablet"
  appVersion: string
  createUuid(): string
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[]
  uses24HourClock(): boolean
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>
  hideSplashScreen(): void
}
