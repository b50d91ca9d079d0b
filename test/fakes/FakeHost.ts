import type { Host } from "@/services/host"

export class FakeHost implements Host {
  deviceType: Host["deviceType"] = "phone"
  appVersion = "1.0.0"
  languageCodes = ["en"]
  has24HourClock = true
  openSettingsCount = 0
  isSplashScreenVisible = true

  createUuid() {
    return crypto.randomUUID()
  }

  getLanguageCodes() {
    return this.languageCodes
  }

  uses24HourClock() {
    return this.has24HourClock
  }

  async openSettings() {
    this.openSettingsCount += 1
  }

  hideSplashScreen() {
    this.isSplashScreenVisible = false
  }
}
