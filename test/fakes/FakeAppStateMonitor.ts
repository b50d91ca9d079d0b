import type { AppStateMonitor, AppStatus } from "@/services/appStateMonitor"

import { Emitter } from "./Emitter"

export class FakeAppStateMonitor implements AppStateMonitor {
  private status: AppStatus = "active"
  private readonly changes = new Emitter<AppStatus>()

  getStatus() {
    return this.status
  }

  subscribe(listener: (status: AppStatus) => void) {
    return this.changes.subscribe(listener)
  }

  setStatus(status: AppStatus) {
    this.status = status
    this.changes.emit(status)
  }
}
