import type { NativeEvent, NativeEventQueue } from "@/services/nativeEventQueue"

import nativeModule, { type StoredEvent } from "../../modules/native-event-queue"

const EVENT_TYPES: NativeEvent["type"][] = ["notificationAction", "watchMessage", "captureIntent"]

/** An event of another type was written by a different app version, and stays on disk. */
function hasKnownType(event: StoredEvent): event is NativeEvent {
  return EVENT_TYPES.some(type => type === event.type)
}

export function createNativeEventQueue(): NativeEventQueue {
  return {
    list: async () => (await nativeModule.listEvents()).filter(hasKnownType),
    remove: id => nativeModule.removeEvent(id),
    subscribe(listener) {
      const subscription = nativeModule.addListener("onAppend", () => listener())
      return () => subscription.remove()
    },
  }
}
