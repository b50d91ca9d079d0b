import { requestRoute } from "@/lib/launch/routeRequests"
import type { Services } from "@/services"
import type { LocalNotification } from "@/services/notifier"

const LAST_OPENED_ID_KEY = "lastOpenedNotificationId"

export async function openNotification({ keyValueStore }: Services, tapped: LocalNotification) {
  requestRoute(tapped.body.route)
  await keyValueStore.setItem(LAST_OPENED_ID_KEY, tapped.id)
}

/** Follows the tap that launched the app, unless it has been followed already. */
export async function openInitialNotification(services: Services) {
  const tapped = await services.notifier.getInitialNotification()
  if (!tapped || tapped.id === (await services.keyValueStore.getItem(LAST_OPENED_ID_KEY))) return
  await openNotification(services, tapped)
}
