import type { PermissionStatus } from "./types"

/** Only "quiz" has the two answer actions. "answer" is silent. */
export type NotificationMode = "quiz" | "show" | "followUp" | "answer"

/** The screen that a tap opens. */
export type NotificationRoute =
  { type: "person"; personId: string } | { type: "quiz"; personId?: string } | { type: "followUps" }

export type NotificationBody = {
  title: string | null
  text: string
  /** Null for a group of reminders. */
  personId: string | null
  route: NotificationRoute
  /** Whether it was written with `hideOnLockScreen` on. */
  isPrivate: boolean
}

export type LocalNotification = {
  id: string
  /** Epoch milliseconds. */
  at: number
  body: NotificationBody
  mode: NotificationMode
}

export type PendingNotification = LocalNotification & {
  /** False when the system may no longer deliver it at `at`. Scheduling it again repairs that. */
  isTriggerValid: boolean
}

export type NotificationAction = {
  /** "open" is a tap on the notification itself. */
  type: "open" | "got" | "missed"
  notification: LocalNotification
}

/** Translated text that the system shows: Android channel names and action titles. */
export type NotifierLabels = Record<
  "reminders" | "followUps" | "answers" | "got" | "missed",
  string
>

export interface Notifier {
  readonly pendingLimit: number
  /** Call it before `schedule` or `display`. */
  configure(labels: NotifierLabels): Promise<void>
  getPermission(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
  /** False when Android may delay a notification, because the exact-alarm permission is off. */
  canScheduleExactly(): Promise<boolean>
  openExactAlarmSettings(): Promise<void>
  /** Replaces a pending notification that has the same `id`. */
  schedule(
    id: string,
    at: number,
    body: NotificationBody,
    mode: NotificationMode
  ): Promise<"scheduled" | "denied">
  /** Delivers `notification` immediately. */
  display(notification: LocalNotification): Promise<void>
  /** Removes a pending notification. */
  cancel(id: string): Promise<void>
  listPending(): Promise<PendingNotification[]>
  listDelivered(): Promise<LocalNotification[]>
  clearDelivered(ids: string[]): Promise<void>
  /** Call it once, from the entry file. A background process runs until `handler` settles. */
  onAction(handler: (action: NotificationAction) => Promise<void>): void
  /** The notification whose tap launched the app. Android repeats it on a launch from Recents. */
  getInitialNotification(): Promise<LocalNotification | null>
}
