import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from "@notifee/react-native"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { isEqual } from "es-toolkit/predicate/isEqual"
import { escape } from "es-toolkit/string/escape"
import { Platform } from "react-native"

import type {
  LocalNotification,
  NotificationAction,
  Notifier,
  NotifierLabels,
} from "@/services/notifier"
import type { PermissionStatus } from "@/services/types"

const CHANNEL_IDS = {
  quiz: "reminders",
  show: "reminders",
  followUp: "followUps",
  answer: "answers",
} as const

const QUIZ_CATEGORY_ID = "quiz"
/** QuizActionRecorder.swift matches these ids and reads `data.personId`. */
const ANSWER_ACTION_IDS = ["got", "missed"] as const

const PERMISSION_REQUESTED_KEY = "notificationPermissionRequested"
/** Android 13, the first version with a permission prompt. */
const PROMPT_API_LEVEL = 33
/** Notifee throws for a timestamp that passes while it is being scheduled. */
const MIN_TRIGGER_DELAY_MS = 2000

/** Android renders a title and a body as HTML. */
function encodeText(text: string) {
  return Platform.OS === "android" ? escape(text).replaceAll("\n", "<br>") : text
}

function encodeNotification(notification: LocalNotification, labels: NotifierLabels): Notification {
  const { id, body, mode } = notification
  const isSilent = mode === "answer"
  const answerActions = ANSWER_ACTION_IDS.map(id => ({ title: labels[id], pressAction: { id } }))
  return {
    id,
    ...(body.title !== null && { title: encodeText(body.title) }),
    body: encodeText(body.text),
    data: {
      source: JSON.stringify(notification),
      ...(body.personId !== null && { personId: body.personId }),
    },
    android: {
      channelId: CHANNEL_IDS[mode],
      smallIcon: "ic_notification",
      pressAction: { id: "default" },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body.text) },
      ...(mode === "quiz" && { actions: answerActions }),
    },
    ios: {
      ...(mode === "quiz" && { categoryId: QUIZ_CATEGORY_ID }),
      ...(!isSilent && { sound: "default" }),
      foregroundPresentationOptions: { banner: true, list: true, sound: !isSilent },
    },
  }
}

/** Returns null for a notification that the app did not create, such as Android's group summary. */
function decodeNotification(notification: Notification | undefined): LocalNotification | null {
  const source = notification?.data?.source
  return typeof source === "string" ? JSON.parse(source) : null
}

function decodeAction({ type, detail }: Event): NotificationAction | null {
  const notification = decodeNotification(detail.notification)
  if (!notification) return null
  if (type === EventType.PRESS) return { type: "open", notification }
  const answer = ANSWER_ACTION_IDS.find(id => id === detail.pressAction?.id)
  return type === EventType.ACTION_PRESS && answer ? { type: answer, notification } : null
}

function isAuthorized({ authorizationStatus }: NotificationSettings) {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  )
}

function allowsExactAlarms({ android }: NotificationSettings) {
  return android.alarm !== AndroidNotificationSetting.DISABLED
}

async function toPermissionStatus(settings: NotificationSettings): Promise<PermissionStatus> {
  if (isAuthorized(settings)) return "granted"
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined"
  // Android reports DENIED before the first prompt too.
  const canPrompt = Platform.OS === "android" && Platform.Version >= PROMPT_API_LEVEL
  const isUnrequested = canPrompt && (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
  return isUnrequested ? "undetermined" : "denied"
}

function createTrigger(at: number, settings: NotificationSettings): TimestampTrigger {
  const timestamp = Math.max(at, Date.now() + MIN_TRIGGER_DELAY_MS)
  return {
    type: TriggerType.TIMESTAMP,
    // iOS truncates to the second, and would deliver before `at`.
    timestamp: Math.ceil(timestamp / 1000) * 1000,
    alarmManager: {
      // Without the permission, Notifee drops an exact alarm silently.
      type: allowsExactAlarms(settings)
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  }
}

/** What a trigger depends on. An iOS trigger is a local date, so it shifts with the time zone. */
function getTriggerConditions(at: number, settings: NotificationSettings) {
  return `${new Date(at).getTimezoneOffset()}:${allowsExactAlarms(settings)}`
}

async function registerLabels(labels: NotifierLabels) {
  const { HIGH, LOW } = AndroidImportance
  await notifee.createChannels([
    { id: CHANNEL_IDS.quiz, name: labels.reminders, importance: HIGH, sound: "default" },
    { id: CHANNEL_IDS.followUp, name: labels.followUps, importance: HIGH, sound: "default" },
    { id: CHANNEL_IDS.answer, name: labels.answers, importance: LOW, vibration: false },
  ])
  await notifee.setNotificationCategories([
    { id: QUIZ_CATEGORY_ID, actions: ANSWER_ACTION_IDS.map(id => ({ id, title: labels[id] })) },
  ])
}

export function createNotifier(): Notifier {
  let registeredLabels: NotifierLabels | null = null
  // In memory, so that each launch renews every trigger: a force stop on Android deletes the
  // alarms, while Notifee still lists them.
  const triggerConditionsById = new Map<string, string>()

  function requireLabels() {
    if (!registeredLabels) throw new Error("Call Notifier.configure before schedule or display")
    return registeredLabels
  }

  return {
    pendingLimit: Platform.OS === "android" ? 50 : 64,

    async configure(labels) {
      if (isEqual(labels, registeredLabels)) return
      await registerLabels(labels)
      registeredLabels = labels
    },

    getPermission: async () => toPermissionStatus(await notifee.getNotificationSettings()),

    async requestPermission() {
      const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false })
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, "true")
      return toPermissionStatus(settings)
    },

    canScheduleExactly: async () => allowsExactAlarms(await notifee.getNotificationSettings()),

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async schedule(id, at, body, mode) {
      const settings = await notifee.getNotificationSettings()
      if (!isAuthorized(settings)) return "denied"
      const notification = encodeNotification({ id, at, body, mode }, requireLabels())
      await notifee.createTriggerNotification(notification, createTrigger(at, settings))
      triggerConditionsById.set(id, getTriggerConditions(at, settings))
      return "scheduled"
    },

    async display(notification) {
      await notifee.displayNotification(encodeNotification(notification, requireLabels()))
    },

    cancel: id => notifee.cancelTriggerNotification(id),

    async listPending() {
      const settings = await notifee.getNotificationSettings()
      return (await notifee.getTriggerNotifications())
        .flatMap(({ notification }) => decodeNotification(notification) ?? [])
        .map(pending => ({
          ...pending,
          isTriggerValid:
            triggerConditionsById.get(pending.id) === getTriggerConditions(pending.at, settings),
        }))
    },

    async listDelivered() {
      const displayed = await notifee.getDisplayedNotifications()
      return displayed.flatMap(({ notification }) => decodeNotification(notification) ?? [])
    },

    async clearDelivered(ids) {
      for (const id of ids) await notifee.cancelDisplayedNotification(id)
    },

    onAction(handler) {
      async function handleEvent(event: Event) {
        const action = decodeAction(event)
        if (action) await handler(action)
      }
      notifee.onForegroundEvent(handleEvent)
      notifee.onBackgroundEvent(handleEvent)
    },

    async getInitialNotification() {
      // iOS replays the tap as a PRESS event, and under scenes has no initial notification.
      if (Platform.OS !== "android") return null
      const initial = await notifee.getInitialNotification()
      const isAnswer = ANSWER_ACTION_IDS.some(id => id === initial?.pressAction?.id)
      return isAnswer ? null : decodeNotification(initial?.notification)
    },
  }
}
