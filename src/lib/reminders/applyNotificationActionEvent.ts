import type { Services } from "@/services"
import type { NativeEvent } from "@/services/nativeEventQueue"

export async function applyNotificationActionEvent(_services: Services, _event: NativeEvent) {}
