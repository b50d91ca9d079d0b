import { deletePeople } from "@/lib/people/deletePeople"
import { updateSettings } from "@/lib/settings/store"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time/durations"
import { resetAllStores } from "@test/setup/resetAllStores"
import { createNotifyingServices } from "@test/support/notifications"
import { listStored, seedPerson } from "@test/support/seed"

import { syncNotifications } from "./syncNotifications"

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 10) })
})

async function scheduleDana() {
  const services = await createNotifyingServices()
  await seedPerson(services, { id: "dana", name: "Dana" })
  await syncNotifications(services)
  return services
}

describe("a sync", () => {
  test("cancels nothing when the records cannot be read", async () => {
    const services = await scheduleDana()
    jest.spyOn(services.database, "query").mockRejectedValue(new Error("SQLITE_IOERR"))

    await expect(syncNotifications(services)).rejects.toThrow("SQLITE_IOERR")

    expect(services.notifier.pending).toHaveLength(3)
  })

  test("renews a trigger that is no longer valid", async () => {
    const services = await scheduleDana()
    const pending = await services.notifier.listPending()
    jest
      .spyOn(services.notifier, "listPending")
      .mockResolvedValue(pending.map((item, index) => ({ ...item, isTriggerValid: index > 0 })))
    const schedule = jest.spyOn(services.notifier, "schedule")

    await syncNotifications(services)

    expect(schedule.mock.calls.map(([id]) => id)).toEqual([pending[0]?.id])
  })

  async function delayFirstAlarm() {
    const services = await scheduleDana()
    services.notifier.deliveryDelayMs = 20 * MINUTE_MS
    services.clock.advance(HOUR_MS + MINUTE_MS)
    return services
  }

  test("keeps an inexact alarm that is late", async () => {
    const services = await delayFirstAlarm()

    await syncNotifications(services)

    expect(services.notifier.pending).toHaveLength(3)
  })

  test("cancels a late alarm with details once they are hidden", async () => {
    const services = await delayFirstAlarm()
    await updateSettings(services, { hideOnLockScreen: true })

    await syncNotifications(services)

    expect(services.notifier.pending.map(({ body }) => body.isPrivate)).toEqual([true, true])
  })
})

describe("with no UI mounted", () => {
  async function deliverQuizReminder() {
    const services = await scheduleDana()
    const { id } = services.notifier.fireNext()
    resetAllStores()
    return { services, notifier: services.notifier, id }
  }

  test("an answer is followed by the name", async () => {
    const { notifier, id } = await deliverQuizReminder()

    await notifier.fireAction(id, "got")

    expect(notifier.delivered).toMatchObject([{ mode: "answer", body: { title: "Dana" } }])
  })

  test("an answer gives no name once details are hidden", async () => {
    const { services, notifier, id } = await deliverQuizReminder()
    await updateSettings(services, { hideOnLockScreen: true })

    await notifier.fireAction(id, "got")

    expect(notifier.delivered).toEqual([])
  })

  test("Missed it schedules the next reminder in an hour", async () => {
    const { services, notifier, id } = await deliverQuizReminder()

    await notifier.fireAction(id, "missed")

    expect(notifier.pending[0]?.at).toBe(services.clock.getNow() + HOUR_MS)
  })

  test("Got it extends the streak even when the card is not due", async () => {
    const { services, notifier, id } = await deliverQuizReminder()
    await notifier.fireAction(id, "got")

    await notifier.fireAction(notifier.fireNext().id, "got")

    expect(await listStored(services, "quizStats")).toMatchObject([{ streak: 2 }])
  })

  test("an answer that arrives by both paths applies once, with the time of the tap", async () => {
    const { services, notifier, id } = await deliverQuizReminder()
    const [notification] = notifier.delivered
    const tapTime = services.clock.getNow()
    notifier.fireActionWhileTerminated(id, "got")
    services.clock.advance(HOUR_MS)

    if (notification) await notifier.display(notification)
    await notifier.fireAction(id, "got")

    expect(await listStored(services, "quizStats")).toMatchObject([
      { gotCount: 1, nextDueAt: tapTime + DAY_MS },
    ])
  })

  test("an answer for a deleted person is discarded", async () => {
    const { services, notifier, id } = await deliverQuizReminder()
    notifier.fireActionWhileTerminated(id, "got")
    await deletePeople(services, ["dana"])

    await services.backgroundTasks.runTask()

    expect(services.nativeEvents.events).toEqual([])
    expect(await listStored(services, "quizStats")).toEqual([])
  })

  test.each(["{", "null", '{"result":"maybe"}'])("the payload %s is discarded", async payload => {
    const { services } = await deliverQuizReminder()
    jest.spyOn(console, "warn").mockImplementation(() => {})
    services.nativeEvents.append({ id: "bad", type: "notificationAction", createdAt: 0, payload })

    await services.backgroundTasks.runTask()

    expect(services.nativeEvents.events).toEqual([])
  })

  test("the background task schedules what the limit had left out", async () => {
    const services = await createNotifyingServices()
    services.notifier.pendingLimit = 1
    await seedPerson(services, { name: "Dana" })
    await syncNotifications(services)
    const { at } = services.notifier.fireNext()
    resetAllStores()

    await services.backgroundTasks.runTask()

    expect(services.notifier.pending).toMatchObject([{ at: at + 23 * HOUR_MS, mode: "quiz" }])
  })
})
