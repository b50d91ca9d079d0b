import { screen } from "@testing-library/react-native"

import { deletePeople, undoDeletion } from "@/lib/people/deletePeople"
import { updatePerson } from "@/lib/people/updatePerson"
import type { Settings } from "@/lib/settings/schema"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time/durations"
import { navigationRef } from "@/navigation/navigationRef"
import { setTimeZone } from "@test/setup/setTimeZone"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { createNotifyingServices } from "@test/support/notifications"
import {
  capturePerson,
  leaveAndReturn,
  openPerson,
  openTab,
  press,
  renderApp,
  restartApp,
  simulate,
  typeInto,
} from "@test/support/renderApp"
import { listStored, seedPerson } from "@test/support/seed"

const DANA = { id: "dana", name: "Dana", hook: "Dana restores tiles" }

async function renderWithDana(settings?: Partial<Settings>) {
  const services = await createNotifyingServices(settings)
  await seedPerson(services, DANA)
  return renderApp(services)
}

async function fireNextNotification({ notifier }: TestServices) {
  await simulate(() => notifier.fireNext())
  const notification = notifier.delivered.at(-1)
  if (!notification) throw new Error("No notification was delivered")
  return notification
}

async function listPendingOffsets(services: TestServices) {
  const [plan] = await listStored(services, "reminderPlans")
  return services.notifier.pending.map(({ at }) => at - (plan?.startedAt ?? NaN))
}

describe.each(["America/Los_Angeles", "Asia/Kolkata"])("in %s", timeZone => {
  beforeEach(() => setTimeZone(timeZone))

  test("acceptance 7: Missed it on a notification counts a miss, due in an hour", async () => {
    const services = await renderWithDana()
    const { id } = await fireNextNotification(services)
    const tapTime = services.clock.getNow()

    await simulate(() => services.notifier.fireAction(id, "missed"))

    expect(await listStored(services, "quizStats")).toMatchObject([
      { missedCount: 1, nextDueAt: tapTime + HOUR_MS },
    ])
  })

  test("acceptance 8: with details hidden, a reminder has no name", async () => {
    const services = await renderWithDana({ hideOnLockScreen: true, defaultMode: "show" })

    const { body } = await fireNextNotification(services)

    expect(body).toMatchObject({ title: null, text: "Time to recall someone" })
  })
})

describe("the first save", () => {
  test("asks for the permission only after the privacy choice", async () => {
    const { notifier } = await renderApp()
    await capturePerson("Dana")
    expect(notifier.permission.promptCount).toBe(0)

    await press("Show cues")

    expect(notifier.pending.map(({ mode }) => mode)).toEqual(["quiz", "quiz", "quiz"])
    expect(screen.queryByRole("button", { name: "Show cues" })).toBeNull()
  })

  test("Keep private schedules reminders without details", async () => {
    const { notifier } = await renderApp()
    await capturePerson("Dana")

    await press("Keep private")

    expect(notifier.pending[0]?.body.text).toBe("Time to recall someone")
  })

  test("in a series asks when the sheet closes", async () => {
    const { notifier } = await renderApp()
    await press("Add someone")
    await typeInto("Name", "Dana")
    await press("Save & add next")

    await press("Close")
    await press("Show cues")

    expect(notifier.pending).toHaveLength(3)
  })

  test("offers the presets for the new person", async () => {
    const services = await renderApp(await createNotifyingServices())
    await capturePerson("Dana")

    await press("1 day", "checkbox")
    await press("1 month", "checkbox")

    expect(await listPendingOffsets(services)).toEqual([HOUR_MS, 7 * DAY_MS, 30 * DAY_MS])
  })

  test("is replaced by a banner when people were added another way", async () => {
    const services = await createTestServices()
    await seedPerson(services, DANA)
    await renderApp(services)
    await openTab("Follow-ups")

    await press("Set up")
    await press("Show cues")

    expect(useSettingsStore.getState().hideOnLockScreen).toBe(false)
    expect(services.notifier.pending).toHaveLength(3)
  })
})

describe("a denied permission", () => {
  async function renderDenied() {
    const services = await createNotifyingServices()
    services.notifier.permission.status = "denied"
    await seedPerson(services, DANA)
    return renderApp(services)
  }

  test.each(["Quiz", "Follow-ups"])("links to the system settings from %s", async tab => {
    const services = await renderDenied()
    await openTab(tab)

    await press("Open Settings")

    expect(services.host.openSettingsCount).toBe(1)
  })

  test("schedules the reminders once it is granted there", async () => {
    const services = await renderDenied()
    await openTab("Follow-ups")

    services.notifier.permission.status = "granted"
    await leaveAndReturn(services)

    expect(services.notifier.pending).toHaveLength(3)
    expect(screen.queryByRole("button", { name: "Open Settings" })).toBeNull()
  })
})

describe("a person's plan", () => {
  async function openPlan() {
    await openPerson("Dana")
    await press(/^Reminders, /)
  }

  async function addCustomInterval(count: string, unit: string) {
    await press("Custom interval")
    await typeInto("Number", count)
    await press(unit, "radio")
    await press("Add")
  }

  test("takes a custom interval", async () => {
    const services = await renderWithDana()
    await openPlan()

    await addCustomInterval("20", "Minutes")

    expect((await listPendingOffsets(services))[0]).toBe(20 * MINUTE_MS)
  })

  test.each(["", "0", "1.5", "soon"])("refuses the custom interval %j", async count => {
    await renderWithDana()
    await openPlan()

    await addCustomInterval(count, "Days")

    expect(screen.getByText("Enter a whole number from 1 to 999")).toBeOnTheScreen()
  })

  test("gives the name in show mode", async () => {
    const { notifier } = await renderWithDana()
    await openPlan()

    await press("Show the name", "radio")

    expect(notifier.pending[0]).toMatchObject({ mode: "show", body: { title: "Dana" } })
  })

  test("restarts when an interval that has passed is chosen", async () => {
    const services = await renderWithDana()
    await leaveAndReturn(services, 40 * DAY_MS)
    await openPlan()

    await press("1 month", "checkbox")

    expect(services.notifier.pending).toHaveLength(4)
  })

  test("starts from the defaults in Settings", async () => {
    const services = await renderApp(await createNotifyingServices())
    await openTab("Settings")
    await press(/^Default reminders/)
    await press("1 hour", "checkbox")

    await simulate(() => seedPerson(services, DANA))

    expect(await listPendingOffsets(services)).toEqual([DAY_MS, 7 * DAY_MS])
  })
})

describe("a change in the app", () => {
  test("to the hook rewrites the pending text", async () => {
    const services = await renderWithDana()

    await simulate(() => updatePerson(services, "dana", { hook: "Green scarf" }))

    expect(services.notifier.pending[0]?.body.text).toMatch(/^Green scarf/)
  })

  test("that deletes the person removes pending and delivered notifications", async () => {
    const services = await renderWithDana()
    await fireNextNotification(services)

    await simulate(() => deletePeople(services, ["dana"]))

    expect([...services.notifier.pending, ...services.notifier.delivered]).toEqual([])
  })

  test("that undoes a deletion schedules the reminders again", async () => {
    const services = await renderWithDana()
    await simulate(() => deletePeople(services, ["dana"]))

    await simulate(() => undoDeletion(services))

    expect(services.notifier.pending).toHaveLength(3)
  })

  test("that hides details clears delivered notifications and rewrites pending ones", async () => {
    const services = await renderWithDana()
    await fireNextNotification(services)

    await simulate(() => updateSettings(services, { hideOnLockScreen: true }))

    expect(services.notifier.delivered).toEqual([])
    expect(services.notifier.pending.map(({ body }) => body.isPrivate)).toEqual([true, true])
  })
})

describe("a tap", () => {
  test("on a private reminder opens the person's card", async () => {
    const services = await renderWithDana({ hideOnLockScreen: true })
    const { id } = await fireNextNotification(services)

    await simulate(() => services.notifier.fireAction(id, "open"))

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "QuizSession",
      params: { scope: { personIds: ["dana"] } },
    })
  })

  test("that launches the app is followed once", async () => {
    const services = await renderWithDana({ defaultMode: "show" })
    services.notifier.initialNotification = await fireNextNotification(services)

    await restartApp(services)
    expect(navigationRef.getCurrentRoute()?.name).toBe("Person")

    await restartApp(services)
    expect(navigationRef.getCurrentRoute()?.name).toBe("People")
  })

  test("on an answer while the app is terminated applies at launch, with its own time", async () => {
    const services = await renderWithDana()
    const { id } = await fireNextNotification(services)
    await screen.unmount()
    const tapTime = services.clock.getNow()
    services.notifier.fireActionWhileTerminated(id, "got")
    services.clock.advance(5 * HOUR_MS)

    await renderApp(services)

    expect(await listStored(services, "quizStats")).toMatchObject([
      { streak: 1, nextDueAt: tapTime + DAY_MS },
    ])
  })
})
