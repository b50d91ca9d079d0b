import dayjs from "dayjs"

import { EMPTY_PLACE_DETAILS, type PlaceDetails } from "@/lib/places/placeDetails"
import type { FollowUp, Person, RecordLists } from "@/lib/records/types"
import { DAY_MS } from "@/lib/time/durations"

import { buildPerson, buildQuizStat } from "./buildPerson"
import { SAMPLE_PLACES } from "./samplePlaces"

type Sample = Partial<Person> &
  Pick<Person, "id" | "name"> & {
    daysAgo: number
    place: PlaceDetails
    quiz?: { streak: number; missedCount: number; dueInDays: number }
  }

/** `getHue` gives these ids three different hues. */
const FOLDER_NAMES = {
  neighbourhood: "Neighbours",
  lisbonConf: "Lisbon conf",
  climbing: "Climbing",
}

const { cafe, conference, street, gym, porto } = SAMPLE_PLACES

// prettier-ignore
const SAMPLES: Sample[] = [
  { id: "dana", name: "Dana Whitfield", daysAgo: 0.01, place: cafe, hook: "Restores tiles, green scarf", pronunciation: "DAY-nuh", role: "Tile restorer", birthdayMonth: 2, birthdayDay: 29, folderIds: ["neighbourhood"] },
  { id: "teo", name: "Teo Marín", daysAgo: 3, place: cafe, hook: "Tattooed Teo from the espresso bar", pronunciation: "TEH-oh mah-REEN", role: "Barista", note: "Sleeve of ferns. Works mornings.", quiz: { streak: 2, missedCount: 1, dueInDays: -1 } },
  { id: "priya", name: "Priya Raman", daysAgo: 4, place: conference, hook: "Asked about offline maps", company: "Fieldnote", role: "Product lead", meetingContext: "Sat next to me at the keynote", folderIds: ["lisbonConf"], quiz: { streak: 0, missedCount: 3, dueInDays: -0.5 } },
  { id: "aoi", name: "森田葵", daysAgo: 4.1, place: conference, hook: "Talk on type for tiny screens", pronunciation: "Morita Aoi", folderIds: ["lisbonConf"], quiz: { streak: 1, missedCount: 2, dueInDays: 1 } },
  { id: "kofi", name: "Kofi Mensah", daysAgo: 4.2, place: conference, hook: "Coffee-free Kofi, drinks rooibos", company: "Harbour Labs", folderIds: ["lisbonConf"], quiz: { streak: 1, missedCount: 0, dueInDays: 1 } },
  { id: "lucja", name: "Łucja Nowak", daysAgo: 8, place: street, hook: "Two greyhounds", pronunciation: "WOOTS-ya", note: "Second floor, blue door. Lent me the ladder.", folderIds: ["neighbourhood"], quiz: { streak: 4, missedCount: 1, dueInDays: 18 } },
  { id: "sam", name: "Sam Okafor", daysAgo: 12, place: street, hook: "Runs the Thursday chess night", folderIds: ["neighbourhood"], quiz: { streak: 4, missedCount: 0, dueInDays: 12 } },
  { id: "ines", name: "Inés Roldán", daysAgo: 19, place: gym, hook: "Chalk bag shaped like a fox", folderIds: ["climbing"], quiz: { streak: 3, missedCount: 0, dueInDays: 4 } },
  { id: "soren", name: "Søren Lund", daysAgo: 26, place: gym, hook: "Soaring Søren, tallest at the wall", folderIds: ["climbing"], quiz: { streak: 5, missedCount: 0, dueInDays: 40 } },
  { id: "orla", name: "Orla O’Dwyer", daysAgo: 41, place: porto, hook: "Sketching the bridge in red ink", quiz: { streak: 2, missedCount: 2, dueInDays: -2 } },
  { id: "catherine", name: "Catherine Blay", daysAgo: 55, place: porto, hook: "Knows every ferry time by heart", quiz: { streak: 4, missedCount: 0, dueInDays: 9 } },
  { id: "joan", name: "Joan Ferrer", daysAgo: 70, place: EMPTY_PLACE_DETAILS, quiz: { streak: 1, missedCount: 0, dueInDays: 2 } },
]

const FOLLOW_UPS = [
  { personId: "priya", label: "Share the slides", dueInDays: -1 },
  { personId: "sam", label: "Ask about chess night", dueInDays: 0 },
  { personId: "dana", label: "Send the ferry times", dueInDays: 5 },
  { personId: "lucja", label: "Return the ladder", dueInDays: 14 },
]

function createFollowUps(now: number) {
  return FOLLOW_UPS.map(({ personId, label, dueInDays }): FollowUp => {
    const hasTime = dueInDays === 0
    const dueAt = +dayjs(now)
      .add(dueInDays, "day")
      .startOf("day")
      .hour(hasTime ? 23 : 9)
    return {
      id: `${personId}-follow-up`,
      personId,
      label,
      dueAt,
      hasTime,
      state: "pending",
      updatedAt: now,
    }
  })
}

/** A dozen invented people. The ids are fixed, so loading them twice changes nothing. */
export function createSampleRecords(now: number, sketchFileName: string | null): RecordLists {
  const birthday = dayjs(now).add(23, "day")
  const teoFields = {
    sketchUri: sketchFileName,
    birthdayMonth: birthday.month() + 1,
    birthdayDay: birthday.date(),
  }
  const records: RecordLists = {
    folders: Object.entries(FOLDER_NAMES).map(([id, name]) => ({
      id,
      name,
      createdAt: now,
      updatedAt: now,
    })),
    followUps: createFollowUps(now),
    places: [],
    people: [],
    reminderPlans: [],
    quizStats: [],
    encounters: [],
  }

  for (const { daysAgo, place, quiz, ...fields } of SAMPLES) {
    const metAt = Math.round(now - daysAgo * DAY_MS)
    const placeId = `${fields.id}-place`
    const person = buildPerson({ ...fields, ...(fields.id === "teo" && teoFields), metAt, placeId })
    records.people.push(person)
    records.places.push({ ...place, id: placeId, updatedAt: metAt })
    records.reminderPlans.push({
      id: `${person.id}-plan`,
      personId: person.id,
      offsetsMin: [60, 1440, 10080],
      mode: "quiz",
      startedAt: metAt,
      updatedAt: metAt,
    })
    if (quiz)
      records.quizStats.push(
        buildQuizStat(person, quiz.streak, quiz.missedCount, now + quiz.dueInDays * DAY_MS)
      )
  }
  return records
}
