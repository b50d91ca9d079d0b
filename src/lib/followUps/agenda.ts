import dayjs from "dayjs"
import { groupBy } from "es-toolkit/array/groupBy"
import { sortBy } from "es-toolkit/array/sortBy"
import memoizeOne from "memoize-one"

import type { FollowUp, Person, Records } from "@/lib/records/types"
import { countCalendarDays } from "@/lib/time/dateFormat"

import { isOverdue } from "./dueTimes"

export type Birthday = { person: Person; month: number; day: number; daysAhead: number }

const DUE_SECTIONS = ["overdue", "today", "upcoming"] as const

export type DueSection = (typeof DUE_SECTIONS)[number]

export type AgendaItem =
  | { type: "heading"; section: DueSection | "birthdays" | "done" }
  | { type: "followUp"; section: DueSection; followUp: FollowUp }
  | { type: "birthday"; birthday: Birthday }
  | { type: "doneFollowUp"; followUp: FollowUp }

const BIRTHDAY_WINDOW_DAYS = 30

const sortOpenFollowUps = memoizeOne((followUps: Records["followUps"]) =>
  sortBy(
    [...followUps.values()].filter(followUp => followUp.state !== "done"),
    ["dueAt", "id"]
  )
)

/** Every follow-up that is not done, soonest first. */
export function selectOpenFollowUps({ followUps }: Pick<Records, "followUps">) {
  return sortOpenFollowUps(followUps)
}

const sortDoneFollowUps = memoizeOne((followUps: Records["followUps"]) =>
  [...followUps.values()]
    .filter(followUp => followUp.state === "done")
    .sort((first, second) => second.updatedAt - first.updatedAt)
)

/** Every follow-up that is done, most recently completed first. */
export function selectDoneFollowUps({ followUps }: Pick<Records, "followUps">) {
  return sortDoneFollowUps(followUps)
}

function getDueSection(followUp: FollowUp, now: number): DueSection {
  if (isOverdue(followUp, now)) return "overdue"
  return countCalendarDays(now, followUp.dueAt) === 0 ? "today" : "upcoming"
}

/** From today to 30 days ahead, soonest first. 29 February counts as the 28th in a common year. */
function listUpcomingBirthdays(people: Iterable<Person>, now: number): Birthday[] {
  const daysAheadByDate = new Map<string, number>()
  for (let daysAhead = 0; daysAhead <= BIRTHDAY_WINDOW_DAYS; daysAhead++) {
    const date = dayjs(now).add(daysAhead, "day")
    const dateKey = date.format("M-D")
    daysAheadByDate.set(dateKey, daysAhead)
    if (dateKey === "2-28" && date.daysInMonth() === 28) daysAheadByDate.set("2-29", daysAhead)
  }

  const birthdays: Birthday[] = []
  for (const person of people) {
    const { birthdayMonth: month, birthdayDay: day } = person
    if (month === null || day === null) continue
    const daysAhead = daysAheadByDate.get(`${month}-${day}`)
    if (daysAhead !== undefined) birthdays.push({ person, month, day, daysAhead })
  }
  return sortBy(birthdays, ["daysAhead"])
}

/** The rows of the Follow-ups tab. An empty section has no heading. */
export function buildAgenda(openFollowUps: FollowUp[], people: Records["people"], now: number) {
  const items: AgendaItem[] = []
  const followUpsBySection: Partial<Record<DueSection, FollowUp[]>> = groupBy(
    openFollowUps,
    followUp => getDueSection(followUp, now)
  )
  for (const section of DUE_SECTIONS) {
    const followUps = followUpsBySection[section] ?? []
    if (followUps.length > 0) items.push({ type: "heading", section })
    for (const followUp of followUps) items.push({ type: "followUp", section, followUp })
  }

  const birthdays = listUpcomingBirthdays(people.values(), now)
  if (birthdays.length > 0) items.push({ type: "heading", section: "birthdays" })
  for (const birthday of birthdays) items.push({ type: "birthday", birthday })
  return items
}

/** The rows that follow `buildAgenda`'s when the user asks for the done follow-ups. */
export function buildDoneSection(doneFollowUps: FollowUp[]): AgendaItem[] {
  if (doneFollowUps.length === 0) return []
  return [
    { type: "heading", section: "done" },
    ...doneFollowUps.map(followUp => ({ type: "doneFollowUp" as const, followUp })),
  ]
}
