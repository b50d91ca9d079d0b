import { range } from "es-toolkit/math"

import { i18n } from "@/lib/i18n"
import { indexRecords } from "@/lib/records/RecordReader"
import type { FollowUp, Person, ReminderPlan } from "@/lib/records/types"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time/durations"
import { buildPerson, buildQuizStat } from "@dev/samples/buildPerson"
import { SAMPLE_PLACES } from "@dev/samples/samplePlaces"
import { setTimeZone } from "@test/setup/setTimeZone"

import { planNotifications } from "./planNotifications"

type Subject = Partial<Pick<Person, "name" | "hook" | "note" | "metAt">> &
  Partial<Pick<ReminderPlan, "offsetsMin" | "mode">> & {
    nextDueAt?: number
    followUp?: Pick<FollowUp, "dueAt" | "state">
  }

/** A local time on 13 January 2027. */
const toTimestamp = (time: string) => new Date(`2027-01-13T${time}`).getTime()

function buildPlan(
  subjects: Subject[],
  { now = toTimestamp("10:00"), hideOnLockScreen = false } = {}
) {
  const rows = subjects.map(({ offsetsMin, mode, nextDueAt, followUp, ...fields }, index) => {
    const id = `person-${index}`
    const metAt = toTimestamp("10:00")
    const person = buildPerson({ id, name: "Dana", placeId: "cafe", metAt, ...fields })
    const common = { id, personId: id, updatedAt: 0 }
    return {
      person,
      plan: {
        ...common,
        offsetsMin: offsetsMin ?? [60, 1440, 10080],
        mode: mode ?? "quiz",
        startedAt: person.metAt,
      },
      stats: nextDueAt ? [buildQuizStat(person, 1, 0, nextDueAt)] : [],
      followUps: followUp ? [{ ...common, label: "Call back", hasTime: true, ...followUp }] : [],
    }
  })
  const records = {
    places: indexRecords("places", [{ ...SAMPLE_PLACES.cafe, id: "cafe", updatedAt: 0 }]),
    people: indexRecords(
      "people",
      rows.map(row => row.person)
    ),
    reminderPlans: indexRecords(
      "reminderPlans",
      rows.map(row => row.plan)
    ),
    quizStats: indexRecords(
      "quizStats",
      rows.flatMap(row => row.stats)
    ),
    followUps: indexRecords(
      "followUps",
      rows.flatMap(row => row.followUps)
    ),
  }
  const settings = {
    hideOnLockScreen,
    pendingLimit: 64,
    t: i18n.t,
    language: "en",
    uses24HourClock: true,
  }
  return planNotifications(records, settings, now)
}

function listTimes(...parameters: Parameters<typeof buildPlan>) {
  return buildPlan(...parameters).map(({ at }) => at)
}

describe.each(["America/St_Johns", "Asia/Kathmandu"])("clock hours in %s", timeZone => {
  beforeEach(() => setTimeZone(timeZone))

  const createGroup = () => [65, 90, 115].map(offsetMin => ({ offsetsMin: [offsetMin] }))

  test("three reminders in one hour become one at the last time, which opens the quiz", () => {
    expect(buildPlan(createGroup())).toMatchObject([
      { at: toTimestamp("11:55"), body: { text: "3 names to recall", route: { type: "quiz" } } },
    ])
  })

  test("a plan made in mid-hour keeps the whole group", () => {
    expect(buildPlan(createGroup(), { now: toTimestamp("11:40") })).toEqual(
      buildPlan(createGroup())
    )
  })

  test("three reminders across two hours stay separate", () => {
    expect(buildPlan([110, 115, 120].map(offsetMin => ({ offsetsMin: [offsetMin] })))).toHaveLength(
      3
    )
  })

  test("a quiz due time is silent in an hour that has one of the person's offsets", () => {
    const subject = { offsetsMin: [65], nextDueAt: toTimestamp("11:50") }
    expect(buildPlan([subject], { now: toTimestamp("11:30") })).toEqual([])
  })

  test("a person's own offsets notify more than once in an hour", () => {
    expect(buildPlan([{ offsetsMin: [5, 10, 15] }])).toHaveLength(3)
  })

  test("follow-ups are never grouped", () => {
    const followUp = { dueAt: toTimestamp("11:30"), state: "pending" as const }
    expect(buildPlan(range(3).map(() => ({ offsetsMin: [], followUp })))).toHaveLength(3)
  })

  test("120 people saved in 10 minutes leave room for a follow-up in 3 weeks", () => {
    const people = range(120).map(index => ({ metAt: toTimestamp("09:50") + index * 5000 }))
    const followUp = { dueAt: toTimestamp("10:00") + 21 * DAY_MS, state: "pending" as const }

    const modes = buildPlan([...people, { offsetsMin: [], followUp }]).map(({ mode }) => mode)

    expect(modes).toEqual(["show", "show", "show", "followUp"])
  })
})

test("the due time of an answer notifies in quiz mode", () => {
  const nextDueAt = toTimestamp("15:00")
  expect(listTimes([{ offsetsMin: [60], nextDueAt }])).toEqual([toTimestamp("11:00"), nextDueAt])
})

test.each<Subject>([{ mode: "show" }, { offsetsMin: [] }])("a due time is silent with %j", plan => {
  const nextDueAt = toTimestamp("15:00")
  expect(listTimes([{ ...plan, nextDueAt }])).not.toContain(nextDueAt)
})

test("a repeated offset notifies once", () => {
  expect(buildPlan([{ offsetsMin: [60, 60] }])).toHaveLength(1)
})

test("the soonest notifications are kept at the limit", () => {
  const hourCounts = range(1, 101)
  const subjects = hourCounts.map(count => ({ offsetsMin: [(count * HOUR_MS) / MINUTE_MS] }))

  expect(listTimes(subjects.reverse())).toEqual(
    hourCounts.slice(0, 64).map(count => toTimestamp("10:00") + count * HOUR_MS)
  )
})

test("a follow-up that is done is not planned", () => {
  const followUp = { dueAt: toTimestamp("11:30"), state: "done" as const }
  expect(buildPlan([{ offsetsMin: [], followUp }])).toEqual([])
})

test("a quiz reminder masks the name in the hook and the place", () => {
  const [notification] = buildPlan([
    { name: "Al Lark", hook: "Al always talks", offsetsMin: [1440] },
  ])

  expect(notification?.body.text).toBe("_____ always talks\nCafé _____ · Yesterday, 10:00")
})

test("a quiz reminder has no date whose blank would give away the name Jan", () => {
  const [notification] = buildPlan([{ name: "Jan", offsetsMin: [10080] }])

  expect(notification?.body.text).toBe("Café Lark · Met 7 days ago")
})

test("a quiz reminder without a hook uses the masked note", () => {
  expect(buildPlan([{ note: "Dana keeps bees" }])[0]?.body.text).toMatch(/^_____ keeps bees\n/)
})

test("a private reminder has no answer actions", () => {
  expect(buildPlan([{}], { hideOnLockScreen: true })[0]?.mode).toBe("show")
})
