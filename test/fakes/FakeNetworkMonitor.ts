import type { NetworkMonitor } from "@/services/networkMonitor"

import { Emitter } from "./Emitter"

export class FakeNetworkMonitor implements NetworkMonitor {
  isConnected = true
  private readonly changes = new Emitter<boolean>()

  async isOnline() {
    return this.isConnected
  }

  subscribe(listener: (isOnline: boolean) => void) {
    return this.changes.subscribe(listener)
  }

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline
    this.changes.emit(isOnline)
  }
}
