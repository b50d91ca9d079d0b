import fc from "fast-check"

import { completeFollowUp, saveFollowUp, snoozeFollowUp } from "@/lib/followUps/actions"
import { deletePeople, undoDeletion } from "@/lib/people/deletePeople"
import { updatePerson } from "@/lib/people/updatePerson"
import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { updateSettings, useSettingsStore } from "@/lib/settings/store"
import { MINUTE_MS } from "@/lib/time/durations"
import type { LocalNotification } from "@/services/notifier"
import { resetAllStores } from "@test/setup/resetAllStores"
import { setTimeZone } from "@test/setup/setTimeZone"
import type { TestServices } from "@test/support/createTestServices"
import { createNotifyingServices } from "@test/support/notifications"
import { listStored, seedPerson } from "@test/support/seed"

import { setPlanMode, setPlanOffset } from "./plans"
import { syncNotifications } from "./syncNotifications"

const PENDING_LIMIT = 6
const NAMES = ["Dana Whitfield", "Łucja Nowak", "森田葵", "Orla O’Dwyer", "Zed"]
/** Part of every hook, note, place and label. */
const USER_TEXT_MARKER = "xyzzy"

const STEP_TYPES = [
  ...(["add", "add", "rename", "delete", "undoDelete", "toggleOffset", "toggleMode"] as const),
  ...([
    "addFollowUp",
    "snooze",
    "complete",
    "answer",
    "fire",
    "setClock",
    "togglePrivacy",
  ] as const),
]

const stepArbitrary = fc.record({
  type: fc.constantFrom(...STEP_TYPES),
  index: fc.nat(20),
  name: fc.constantFrom(...NAMES),
  minutes: fc.oneof(fc.integer({ min: 1, max: 120 }), fc.integer({ min: 1, max: 20_000 })),
  flag: fc.boolean(),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function createDetails({ name, flag }: Step) {
  const text = `${USER_TEXT_MARKER} ${name}, ${name.toUpperCase()}`
  return { name, hook: flag ? text : null, note: text }
}

async function applyStep(services: TestServices, step: Step) {
  const { notifier, clock, host } = services
  const { type, index, minutes, flag } = step
  const pickId = (items: { id: string }[]) => items[index % items.length]?.id
  const personId = pickId(await listStored(services, "people"))
  const followUpId = pickId(await listStored(services, "followUps"))
  const quizId = pickId(notifier.delivered.filter(({ mode }) => mode === "quiz"))
  const durationMs = minutes * MINUTE_MS

  if (type === "add") {
    const place = { ...EMPTY_PLACE_DETAILS, label: `${USER_TEXT_MARKER} ${step.name}’s` }
    return seedPerson(services, { ...createDetails(step), place })
  }
  if (type === "undoDelete") return undoDeletion(services)
  if (type === "togglePrivacy") return updateSettings(services, { hideOnLockScreen: flag })
  if (type === "setClock") return clock.setNow(clock.getNow() + (flag ? durationMs : -durationMs))
  if (type === "fire") return notifier.pending.length > 0 && notifier.fireNext()
  if (type === "answer") return quizId && notifier.fireAction(quizId, flag ? "got" : "missed")
  if (type === "snooze") return followUpId && snoozeFollowUp(services, followUpId)
  if (type === "complete") return followUpId && completeFollowUp(services, followUpId)
  if (!personId) return
  if (type === "rename") return updatePerson(services, personId, createDetails(step))
  if (type === "delete") return deletePeople(services, [personId])
  if (type === "toggleOffset") return setPlanOffset(services, personId, minutes, flag)
  if (type === "toggleMode") return setPlanMode(services, personId, flag ? "quiz" : "show")
  const dueAt = clock.getNow() + durationMs
  const label = USER_TEXT_MARKER
  return saveFollowUp(services, { id: host.createUuid(), personId, label, dueAt, hasTime: true })
}

/** Runs `check` after the sync that follows each step of many random histories. */
function checkAfterEveryStep(check: (services: TestServices) => unknown) {
  const property = fc.asyncProperty(
    fc.constantFrom("America/Los_Angeles", "Asia/Kolkata"),
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: "max" }),
    async (timeZone, steps) => {
      setTimeZone(timeZone)
      resetAllStores()
      const services = await createNotifyingServices()
      services.notifier.pendingLimit = PENDING_LIMIT
      for (const step of steps) {
        await applyStep(services, step)
        await syncNotifications(services)
        await check(services)
      }
    }
  )
  return fc.assert(property, { seed: 3, numRuns: 20 })
}

function getVisibleText({ body }: LocalNotification) {
  return `${body.title}\n${body.text}`.toLowerCase()
}

function listNameParts(name: string) {
  return name.toLowerCase().split(" ")
}

jest.setTimeout(60_000)

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 2, 10, 10) })
})

test("the pending limit holds without the system discarding anything", () =>
  checkAfterEveryStep(async services => {
    const { notifier } = services
    for (const { id } of notifier.pending) await notifier.cancel(id)
    const schedule = jest.spyOn(notifier, "schedule").mockClear()
    await syncNotifications(services)
    expect(schedule.mock.calls.length).toBeLessThanOrEqual(PENDING_LIMIT)
  }))

test("nothing is scheduled in the past", () =>
  checkAfterEveryStep(async services => {
    const { notifier, clock } = services
    for (const { id } of notifier.pending) await notifier.cancel(id)
    const schedule = jest.spyOn(notifier, "schedule").mockClear()
    await syncNotifications(services)
    expect(schedule.mock.calls.filter(([, at]) => at <= clock.getNow())).toEqual([])
  }))

test("nothing is pending or delivered for a deleted person", () =>
  checkAfterEveryStep(async services => {
    const validIds = [null, ...(await listStored(services, "people")).map(({ id }) => id)]
    const { pending, delivered } = services.notifier
    for (const { body } of [...pending, ...delivered]) expect(validIds).toContain(body.personId)
  }))

test("a second sync changes nothing", () =>
  checkAfterEveryStep(async services => {
    const handleChange = jest.fn()
    const unsubscribe = services.notifier.subscribe(handleChange)
    await syncNotifications(services)
    unsubscribe()
    expect(handleChange).not.toHaveBeenCalled()
  }))

test("a quiz notification never has the name", () =>
  checkAfterEveryStep(async services => {
    const people = await listStored(services, "people")
    for (const notification of services.notifier.pending.filter(({ mode }) => mode === "quiz")) {
      const name = people.find(({ id }) => id === notification.body.personId)?.name ?? ""
      for (const part of listNameParts(name))
        expect(getVisibleText(notification)).not.toContain(part)
    }
  }))

test("with privacy on, no user text is pending or delivered", () =>
  checkAfterEveryStep(({ notifier }) => {
    if (!useSettingsStore.getState().hideOnLockScreen) return
    const visibleText = [...notifier.pending, ...notifier.delivered].map(getVisibleText).join()
    for (const userText of [USER_TEXT_MARKER, ...NAMES.flatMap(listNameParts)]) {
      expect(visibleText).not.toContain(userText)
    }
  }))
