import type { KeyValueStore } from "@/services/keyValueStore"

export class FakeKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>()
  isFull = false

  async getItem(key: string) {
    return this.items.get(key) ?? null
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error(`Cannot write key ${key}: the disk is full`)
    this.items.set(key, value)
  }

  async removeItem(key: string) {
    this.items.delete(key)
  }
}
