import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from "@notifee/react-native"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { Platform } from "react-native"

import { HOUR_MS } from "@/lib/time/durations"
import type { LocalNotification } from "@/services/notifier"
import { setTimeZone } from "@test/setup/setTimeZone"

import { createNotifier } from "./notifier"

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"))
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
)

const { DENIED, AUTHORIZED } = AuthorizationStatus
const { DISABLED, ENABLED } = AndroidNotificationSetting
const NOW = Date.UTC(2027, 0, 13, 10)
const LABELS = { reminders: "R", followUps: "F", answers: "A", got: "Got it", missed: "Missed it" }

const QUIZ: LocalNotification = {
  id: "recall:dana:1",
  at: NOW + HOUR_MS,
  mode: "quiz",
  body: {
    title: "Who did you meet?",
    text: "<b>Tom & Jo</b>\nCafé Lark",
    personId: "dana",
    route: { type: "quiz", personId: "dana" },
    isPrivate: false,
  },
}

const mockedNotifee = jest.mocked(notifee)

function setSystemSettings(authorizationStatus: AuthorizationStatus, alarm = ENABLED) {
  const settings = { authorizationStatus, android: { alarm } } as NotificationSettings
  mockedNotifee.getNotificationSettings.mockResolvedValue(settings)
  mockedNotifee.requestPermission.mockResolvedValue(settings)
}

function emulateAndroid(apiLevel = 34) {
  jest.replaceProperty(Platform, "OS", "android")
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel)
}

/** Returns what Notifee received, and makes Notifee list it as pending. */
async function schedule(changes: Partial<LocalNotification> = {}) {
  const notifier = createNotifier()
  const { id, at, body, mode } = { ...QUIZ, ...changes }
  await notifier.configure(LABELS)
  await notifier.schedule(id, at, body, mode)
  const [notification, trigger] = mockedNotifee.createTriggerNotification.mock.lastCall as [
    Notification,
    TimestampTrigger,
  ]
  mockedNotifee.getTriggerNotifications.mockResolvedValue([{ notification, trigger }])
  return { notifier, notification, trigger }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW })
  jest.clearAllMocks()
  setSystemSettings(AUTHORIZED)
  await AsyncStorage.clear()
})

describe("schedule", () => {
  test("builds a notification and a trigger that Notifee's validators accept", async () => {
    const { notification, trigger } = await schedule()
    const getValidator = (name: string) =>
      jest.requireActual(`@notifee/react-native/dist/validators/${name}`).default

    expect(getValidator("validateAndroidNotification")(notification.android).actions).toHaveLength(
      2
    )
    expect(getValidator("validateNotification")(notification).ios.categoryId).toBe("quiz")
    expect(getValidator("validateTrigger")(trigger).timestamp).toBe(QUIZ.at)
  })

  test("uses the action ids and the data key that QuizActionRecorder.swift reads", async () => {
    const { notification } = await schedule()

    expect(notification.data?.personId).toBe("dana")
    expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: "quiz",
        actions: [
          { id: "got", title: "Got it" },
          { id: "missed", title: "Missed it" },
        ],
      },
    ])
  })

  test("adds no actions outside quiz mode", async () => {
    const { notification } = await schedule({ mode: "show" })

    expect([notification.android?.actions, notification.ios?.categoryId]).toEqual([
      undefined,
      undefined,
    ])
  })

  test("escapes the text on Android, which renders HTML", async () => {
    emulateAndroid()
    const { notification } = await schedule()

    expect(notification.body).toBe("&lt;b&gt;Tom &amp; Jo&lt;/b&gt;<br>Café Lark")
  })

  test.each([
    [ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])("with the alarm setting %d uses the alarm type %d", async (alarm, type) => {
    setSystemSettings(AUTHORIZED, alarm)
    expect((await schedule()).trigger.alarmManager).toEqual({ type })
  })

  test("moves a time that has just passed into the future", async () => {
    expect((await schedule({ at: NOW - 1 })).trigger.timestamp).toBeGreaterThan(NOW)
  })

  test('returns "denied" without the permission', async () => {
    setSystemSettings(DENIED)

    expect(await createNotifier().schedule(QUIZ.id, QUIZ.at, QUIZ.body, "quiz")).toBe("denied")
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled()
  })
})

describe("listPending", () => {
  test("returns what was scheduled", async () => {
    const { notifier } = await schedule()
    expect(await notifier.listPending()).toEqual([{ ...QUIZ, isTriggerValid: true }])
  })

  test("invalidates a trigger after a change of time zone", async () => {
    const { notifier } = await schedule()
    setTimeZone("Asia/Tokyo")
    expect(await notifier.listPending()).toMatchObject([{ isTriggerValid: false }])
  })

  test("invalidates a trigger after a change of the exact-alarm permission", async () => {
    const { notifier } = await schedule()
    setSystemSettings(AUTHORIZED, DISABLED)
    expect(await notifier.listPending()).toMatchObject([{ isTriggerValid: false }])
  })

  test("invalidates a trigger from an earlier process", async () => {
    await schedule()
    expect(await createNotifier().listPending()).toMatchObject([{ isTriggerValid: false }])
  })
})

describe("on Android", () => {
  test("DENIED means undetermined until the prompt has been shown", async () => {
    emulateAndroid()
    setSystemSettings(DENIED)
    expect(await createNotifier().getPermission()).toBe("undetermined")

    await createNotifier().requestPermission()

    expect(await createNotifier().getPermission()).toBe("denied")
  })

  test("DENIED is final before Android 13, which has no prompt", async () => {
    emulateAndroid(32)
    setSystemSettings(DENIED)
    expect(await createNotifier().getPermission()).toBe("denied")
  })

  test("the pending limit is 50", () => {
    emulateAndroid()
    expect(createNotifier().pendingLimit).toBe(50)
  })

  test.each([
    { id: "default", expected: QUIZ },
    { id: "got", expected: null },
  ])(
    "a launch by the action $id has the matching initial notification",
    async ({ id, expected }) => {
      emulateAndroid()
      const { notifier, notification } = await schedule()
      mockedNotifee.getInitialNotification.mockResolvedValue({ notification, pressAction: { id } })
      expect(await notifier.getInitialNotification()).toEqual(expected)
    }
  )

  test("the system's group summary is not listed as delivered", async () => {
    const { notifier, notification, trigger } = await schedule()
    mockedNotifee.getDisplayedNotifications.mockResolvedValue([
      { notification, trigger },
      { notification: { id: "0" }, trigger },
    ])
    expect(await notifier.listDelivered()).toEqual([QUIZ])
  })
})

describe.each(["onForegroundEvent", "onBackgroundEvent"] as const)("%s", method => {
  test.each([
    { type: EventType.PRESS, id: "default", expected: ["open"] },
    { type: EventType.ACTION_PRESS, id: "missed", expected: ["missed"] },
    { type: EventType.DISMISSED, id: "default", expected: [] },
  ])("maps event type $type with action $id to $expected", async ({ type, id, expected }) => {
    const { notifier, notification } = await schedule()
    const actionTypes: string[] = []
    notifier.onAction(async action => void actionTypes.push(action.type))

    await mockedNotifee[method].mock.lastCall?.[0]({
      type,
      detail: { notification, pressAction: { id } },
    })

    expect(actionTypes).toEqual(expected)
  })
})
