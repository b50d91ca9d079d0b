import { sortBy } from "es-toolkit/array"

import type {
  LocalNotification,
  NotificationAction,
  NotificationBody,
  NotificationMode,
  Notifier,
  NotifierLabels,
} from "@/services/notifier"
import { Emitter } from "@test/fakes/Emitter"
import type { FakeClock } from "@test/fakes/FakeClock"
import type { FakeNativeEventQueue } from "@test/fakes/FakeNativeEventQueue"
import { FakePermission } from "@test/fakes/FakePermission"

/** Like the system, it delivers a pending notification once the clock reaches its time. */
export class FakeNotifier implements Notifier {
  readonly permission = new FakePermission()
  pendingLimit = 64
  allowsExactAlarms = true
  /** How late an inexact alarm fires. */
  deliveryDelayMs = 0
  labels: NotifierLabels | null = null
  initialNotification: LocalNotification | null = null

  private readonly pendingById = new Map<string, LocalNotification>()
  private readonly deliveredById = new Map<string, LocalNotification>()
  private readonly changes = new Emitter()
  private handler: ((action: NotificationAction) => Promise<void>) | null = null

  constructor(
    private readonly clock: FakeClock,
    private readonly nativeEvents: FakeNativeEventQueue
  ) {}

  /** Soonest first. */
  get pending() {
    this.deliverDue()
    return sortBy([...this.pendingById.values()], ["at"])
  }

  /** Oldest first. */
  get delivered() {
    this.deliverDue()
    return sortBy([...this.deliveredById.values()], ["at"])
  }

  async configure(labels: NotifierLabels) {
    this.labels = labels
  }

  async getPermission() {
    return this.permission.status
  }

  requestPermission() {
    return this.permission.request()
  }

  async canScheduleExactly() {
    return this.allowsExactAlarms
  }

  /** The user grants the permission there. */
  async openExactAlarmSettings() {
    this.allowsExactAlarms = true
  }

  async schedule(id: string, at: number, body: NotificationBody, mode: NotificationMode) {
    if (this.permission.status !== "granted") return "denied" as const
    this.pendingById.set(id, { id, at, body, mode })
    // iOS keeps the soonest and silently discards the rest.
    for (const excess of this.pending.slice(this.pendingLimit)) this.pendingById.delete(excess.id)
    this.changes.emit()
    return "scheduled" as const
  }

  async display(notification: LocalNotification) {
    this.deliveredById.set(notification.id, notification)
    this.changes.emit()
  }

  async cancel(id: string) {
    this.pendingById.delete(id)
    this.changes.emit()
  }

  async listPending() {
    return this.pending.map(notification => ({ ...notification, isTriggerValid: true }))
  }

  async listDelivered() {
    return this.delivered
  }

  async clearDelivered(ids: string[]) {
    for (const id of ids) this.deliveredById.delete(id)
    this.changes.emit()
  }

  onAction(handler: (action: NotificationAction) => Promise<void>) {
    this.handler = handler
  }

  async getInitialNotification() {
    return this.initialNotification
  }

  subscribe(listener: () => void) {
    return this.changes.subscribe(listener)
  }

  /** Advances the clock to the soonest pending notification, and returns that. */
  fireNext() {
    const [next] = this.pending
    if (!next) throw new Error("No notification is pending")
    this.clock.advance(next.at + this.deliveryDelayMs - this.clock.getNow())
    return next
  }

  /** The user taps a delivered notification or one of its actions. */
  async fireAction(id: string, type: NotificationAction["type"]) {
    if (!this.handler) throw new Error("No handler is registered with onAction")
    await this.handler({ type, notification: this.takeDelivered(id, type) })
  }

  /** An answer on iOS with the app terminated: only native code receives it. */
  fireActionWhileTerminated(id: string, result: "got" | "missed") {
    const { personId } = this.takeDelivered(id, result).body
    this.nativeEvents.append({
      id: `notificationAction:${id}`,
      type: "notificationAction",
      createdAt: this.clock.getNow(),
      payload: JSON.stringify({ notificationId: id, personId, result }),
    })
  }

  private takeDelivered(id: string, actionType: NotificationAction["type"]) {
    const notification = this.delivered.find(delivered => delivered.id === id)
    if (!notification) throw new Error(`No delivered notification has id ${id}`)
    if (actionType !== "open" && notification.mode !== "quiz") {
      throw new Error(`Notification ${id} in mode ${notification.mode} has no action ${actionType}`)
    }
    this.deliveredById.delete(id)
    this.changes.emit()
    return notification
  }

  private deliverDue() {
    for (const notification of this.pendingById.values()) {
      if (notification.at + this.deliveryDelayMs > this.clock.getNow()) continue
      this.pendingById.delete(notification.id)
      if (this.permission.status === "granted")
        this.deliveredById.set(notification.id, notification)
    }
  }
}
