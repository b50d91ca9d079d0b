import type { NativeEventQueue } from "@/services/nativeEventQueue"

export function createNativeEventQueue(): NativeEventQueue {
  throw new Error("Not implemented")
}
