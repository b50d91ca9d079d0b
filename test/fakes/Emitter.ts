/** The listener list behind a fake's `subscribe`. */
export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>()

  subscribe(listener: (value: Value) => void) {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  emit(value: Value) {
    for (const listener of [...this.listeners]) listener(value)
  }
}
