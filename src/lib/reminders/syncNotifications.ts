import { isEqual } from "es-toolkit/predicate/isEqual"
import pLimit from "p-limit"

import { i18n } from "@/lib/i18n"
import { readRecords } from "@/lib/records/access"
import { useRecordStore } from "@/lib/records/store"
import { useSettingsStore } from "@/lib/settings/store"
import { HOUR_MS } from "@/lib/time/durations"
import type { Services } from "@/services"
import type { LocalNotification } from "@/services/notifier"

import { configureNotifier } from "./configureNotifier"
import { getOccurrenceId } from "./occurrences"
import { planNotifications, type NotificationRecords } from "./planNotifications"

/** Android delivers an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS

const enqueue = pLimit(1)
let waitingSync: Promise<void> | null = null

/**
 * Makes the system's notifications match the records. The settings must be loaded. Syncs run one
 * at a time, and calls that arrive during one share the next.
 */
export function syncNotifications(services: Services) {
  waitingSync ??= enqueue(() => {
    waitingSync = null
    return runSync(services)
  })
  return waitingSync
}

/** A complete store equals the database. A background handler has none, and reads the database. */
async function getRecords(services: Services): Promise<NotificationRecords> {
  const storedRecords = useRecordStore.getState()
  return storedRecords.isComplete ? storedRecords : readRecords(services, reader => reader.getAll())
}

/** Whether a notification whose time has passed must no longer be shown. */
function isObsolete(
  { id, body, mode }: LocalNotification,
  { people, followUps }: NotificationRecords,
  hideOnLockScreen: boolean
) {
  if (hideOnLockScreen && !body.isPrivate) return true
  if (body.personId === null ? people.size === 0 : !people.has(body.personId)) return true
  if (mode !== "followUp") return false
  return ![...followUps.values()].some(
    followUp =>
      followUp.state !== "done" &&
      getOccurrenceId({ type: "followUp", at: followUp.dueAt, followUp }) === id
  )
}

async function runSync(services: Services) {
  const { notifier, clock, host } = services
  const records = await getRecords(services)
  const pending = await notifier.listPending()
  const { hideOnLockScreen } = useSettingsStore.getState()
  const now = clock.getNow()

  // These are due but not yet delivered. The plan omits them, and cancelling would lose them.
  const delayed = pending.filter(
    notification =>
      notification.at <= now &&
      now - notification.at <= MAX_DELIVERY_DELAY_MS &&
      !isObsolete(notification, records, hideOnLockScreen)
  )
  const settings = {
    hideOnLockScreen,
    pendingLimit: notifier.pendingLimit - delayed.length,
    t: i18n.t,
    language: i18n.language,
    uses24HourClock: host.uses24HourClock(),
  }
  const planned = new Map(planNotifications(records, settings, now).map(item => [item.id, item]))

  for (const notification of pending) {
    if (delayed.includes(notification)) continue
    const { isTriggerValid, ...content } = notification
    if (!isEqual(content, planned.get(content.id))) await notifier.cancel(content.id)
    else if (isTriggerValid) planned.delete(content.id)
  }

  const obsolete = (await notifier.listDelivered()).filter(notification =>
    isObsolete(notification, records, hideOnLockScreen)
  )
  if (obsolete.length > 0) await notifier.clearDelivered(obsolete.map(({ id }) => id))

  await configureNotifier(services)
  for (const { id, at, body, mode } of planned.values()) {
    if ((await notifier.schedule(id, at, body, mode)) === "denied") return
  }
}
