import type { NativeEvent, NativeEventQueue } from "@/services/nativeEventQueue"

import { Emitter } from "./Emitter"

export class FakeNativeEventQueue implements NativeEventQueue {
  events: NativeEvent[] = []
  private readonly changes = new Emitter()

  async list() {
    return this.events
  }

  async remove(id: string) {
    this.events = this.events.filter(event => event.id !== id)
  }

  subscribe(listener: () => void) {
    return this.changes.subscribe(listener)
  }

  /** What native code does. */
  append(event: NativeEvent) {
    this.events = [...this.events, event]
    this.changes.emit()
  }
}
