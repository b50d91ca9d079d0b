import { range } from "es-toolkit/math"
import { uniformInt } from "pure-rand/distribution/uniformInt"
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus"

import type { RecordLists } from "@/lib/records/types"
import { DAY_MS, MINUTE_MS } from "@/lib/time/durations"

import { buildPerson, buildQuizStat } from "./buildPerson"

const GIVEN_NAMES =
  "Ada Amir Ana Björn Carmen Chen Chloé Dara Diego Elif Emeka Farah Finn Greta Hana Hugo Ingrid Iván Jamal Jun Katya Kiran Leila Luis Maya Mateo Nadia Noor Olga Omar Paloma Quinn Rafael Rosa Sanjay Siobhán Tariq Thea Uma Viktor Wen Xavier Yara Zoë".split(
    " "
  )
const FAMILY_NAMES =
  "Abara Bauer Costa Dubois Eriksen Fujita García Haddad Ivanova Jansen Kowalski Lindqvist Moreau Nguyễn O’Neill Patel Quiroga Rossi Silva Tanaka Usman Varga Walker Yilmaz Zhang".split(
    " "
  )
const APPEARANCES = [
  "Red glasses",
  "Yellow raincoat",
  "Big laugh",
  "Silver bike",
  "Linen hat",
  "Green scarf",
]
const INTERESTS = [
  "keeps bees",
  "runs marathons",
  "plays the cello",
  "bakes rye bread",
  "builds kayaks",
  "learns Welsh",
]
const ROLES = ["Designer", "Nurse", "Teacher", "Engineer", "Chef", "Translator"]
const VENUE_NAMES = [
  "Harbour",
  "Linden",
  "Station",
  "Old Town",
  "Riverside",
  "Meadow",
  "Castle",
  "Market",
]
const VENUE_TYPES = ["Café", "Library", "School", "Gym", "Hall", "Park"]
const FOLDER_NAMES = ["Work", "School run", "Choir", "Summer trip", "Book club", "Football"]
const CITIES = [
  { locality: "Lisbon", country: "Portugal", lat: 38.72, lng: -9.14 },
  { locality: "Berlin", country: "Germany", lat: 52.52, lng: 13.4 },
  { locality: "Montréal", country: "Canada", lat: 45.5, lng: -73.57 },
  { locality: "Osaka", country: "Japan", lat: 34.69, lng: 135.5 },
  { locality: "Nairobi", country: "Kenya", lat: -1.29, lng: 36.82 },
]

const HISTORY_MINUTES = (730 * DAY_MS) / MINUTE_MS
const PEOPLE_PER_VENUE = 12

type GenerateOptions = { personCount: number; seed: number; now: number }

/** Invented people met over two years. The same options give the same records. */
export function generateRecords({ personCount, seed, now }: GenerateOptions): RecordLists {
  const generator = xoroshiro128plus(seed)
  const drawInteger = (min: number, max: number) => uniformInt(generator, min, max)
  const drawItem = <Item>(items: Item[]) => items[drawInteger(0, items.length - 1)] as Item
  const drawChance = (percentage: number) => drawInteger(1, 100) <= percentage

  const venues = range(Math.ceil(personCount / PEOPLE_PER_VENUE)).map(() => {
    const city = drawItem(CITIES)
    return {
      ...city,
      lat: city.lat + drawInteger(-500, 500) / 10_000,
      lng: city.lng + drawInteger(-500, 500) / 10_000,
      label: `${drawItem(VENUE_NAMES)} ${drawItem(VENUE_TYPES)}`,
      accuracyM: 15,
      source: "geocoded" as const,
    }
  })
  const folders = FOLDER_NAMES.map((name, index) => ({
    id: `generated-folder-${index}`,
    name,
    createdAt: now,
    updatedAt: now,
  }))
  const records: RecordLists = {
    folders,
    places: [],
    people: [],
    reminderPlans: [],
    quizStats: [],
    followUps: [],
    encounters: [],
  }

  for (const index of range(personCount)) {
    const id = `generated-${index}`
    const metAt = now - drawInteger(1, HISTORY_MINUTES) * MINUTE_MS
    const person = buildPerson({
      id,
      name: `${drawItem(GIVEN_NAMES)} ${drawItem(FAMILY_NAMES)}`,
      hook: `${drawItem(APPEARANCES)}, ${drawItem(INTERESTS)}`,
      note: drawChance(30)
        ? `Introduced by ${drawItem(GIVEN_NAMES)}. Also ${drawItem(INTERESTS)}.`
        : null,
      role: drawChance(40) ? drawItem(ROLES) : null,
      folderIds: drawChance(50) ? [drawItem(folders).id] : [],
      placeId: `${id}-place`,
      metAt,
    })
    records.people.push(person)
    records.places.push({ ...drawItem(venues), id: `${id}-place`, updatedAt: metAt })
    records.reminderPlans.push({
      id: `${id}-plan`,
      personId: id,
      offsetsMin: [60, 1440, 10080],
      mode: "quiz",
      startedAt: metAt,
      updatedAt: metAt,
    })
    if (drawChance(80)) {
      const nextDueAt = now + drawInteger(-5 * 1440, 60 * 1440) * MINUTE_MS
      records.quizStats.push(buildQuizStat(person, drawInteger(0, 5), drawInteger(0, 3), nextDueAt))
    }
    if (drawChance(2)) {
      const dueAt = now + drawInteger(-5, 60) * DAY_MS
      records.followUps.push({
        id: `${id}-follow-up`,
        personId: id,
        label: "Send a message",
        dueAt,
        hasTime: true,
        state: "pending",
        updatedAt: metAt,
      })
    }
    if (drawChance(10)) {
      const placeId = `${id}-encounter-place`
      records.places.push({ ...drawItem(venues), id: placeId, updatedAt: now })
      records.encounters.push({
        id: `${id}-encounter`,
        personId: id,
        metAt: drawInteger(metAt, now),
        placeId,
        note: null,
        updatedAt: now,
      })
    }
  }
  return records
}
