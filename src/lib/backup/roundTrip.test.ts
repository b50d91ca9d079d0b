import { uniqBy } from "es-toolkit/array"
import fc from "fast-check"

import { getFolderNameKey } from "@/lib/folders/schema"
import type { RecordLists } from "@/lib/records/types"
import { isBlank } from "@/lib/text/characters"
import { FakeDatabase } from "@test/fakes/FakeDatabase"
import {
  BACKUP_V1_TEXT,
  createBackupText,
  DATABASE_V1_BYTES,
  readNotebook,
  restoreContent,
} from "@test/fixtures/backups"
import { createTestServices } from "@test/support/createTestServices"
import { seedRecords } from "@test/support/seed"

const makeOptional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 3 })
const time = fc.integer({ min: -8.64e15, max: 8.64e15 })
const count = fc.nat()
// SQLite has no negative zero, and sql.js ends a string at NUL.
const createCoordinateArbitrary = (max: number) =>
  fc.double({ min: -max, max, noNaN: true }).map(n => n + 0)
const character = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }).filter(text => text !== "\0"),
  fc.constantFrom('"', "\\", "\n", "\ufeff", "\u2028", "é", "森", "🐕", "a", " ")
)
const createTextArbitrary = (maxLength: number) =>
  fc
    .string({ unit: character, maxLength })
    .map(value => value.trim())
    .filter(value => !isBlank(value))
const image = makeOptional(fc.uint8Array({ minLength: 1, maxLength: 300 }))

const place = fc.record({
  lat: makeOptional(createCoordinateArbitrary(90)),
  lng: makeOptional(createCoordinateArbitrary(180)),
  accuracyM: makeOptional(createCoordinateArbitrary(5000)),
  label: makeOptional(createTextArbitrary(120)),
  locality: makeOptional(createTextArbitrary(60)),
  country: makeOptional(createTextArbitrary(60)),
  source: fc.constantFrom("geocoded", "manual", "none"),
  updatedAt: time,
})

const personWithDependents = fc.record({
  person: fc.record({
    name: createTextArbitrary(80),
    pronunciation: makeOptional(createTextArbitrary(200)),
    hook: makeOptional(createTextArbitrary(200)),
    hookSource: fc.constantFrom("manual", "ai"),
    note: makeOptional(createTextArbitrary(2000)),
    company: makeOptional(createTextArbitrary(200)),
    role: makeOptional(createTextArbitrary(200)),
    meetingContext: makeOptional(createTextArbitrary(200)),
    metAt: time,
    createdOn: fc.constantFrom("phone", "tablet", "watch"),
    contactSaved: fc.boolean(),
    createdAt: time,
    updatedAt: time,
  }),
  birthday: makeOptional(
    fc.tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 29 }))
  ),
  photo: image,
  sketch: image,
  place: makeOptional(place),
  folderCount: fc.nat(3),
  plan: makeOptional(
    fc.record({
      offsetsMin: fc.array(fc.integer({ min: 1, max: 500_000 }), { maxLength: 5 }),
      mode: fc.constantFrom("show", "quiz"),
      startedAt: time,
      updatedAt: time,
    })
  ),
  stat: makeOptional(
    fc.record({
      gotCount: count,
      missedCount: count,
      streak: count,
      lastResult: makeOptional(fc.constantFrom("got", "missed")),
      nextDueAt: makeOptional(time),
      state: fc.constantFrom("new", "learning", "known"),
      updatedAt: time,
    })
  ),
  followUp: makeOptional(
    fc.record({
      label: createTextArbitrary(60),
      dueAt: time,
      hasTime: fc.boolean(),
      state: fc.constantFrom("pending", "done", "snoozed"),
      updatedAt: time,
    })
  ),
  encounter: makeOptional(
    fc.record({ metAt: time, note: makeOptional(createTextArbitrary(2000)), updatedAt: time })
  ),
})

const notebook = fc
  .tuple(
    fc.array(fc.record({ name: createTextArbitrary(40), createdAt: time, updatedAt: time }), {
      maxLength: 3,
    }),
    fc.array(personWithDependents, { maxLength: 6 })
  )
  .map(([folderFields, members]) => {
    const folders = uniqBy(folderFields, folder => getFolderNameKey(folder.name)).map(
      (folder, index) => ({ ...folder, id: `folder-${index}` })
    )
    const lists: RecordLists = {
      folders,
      places: [],
      people: [],
      reminderPlans: [],
      quizStats: [],
      followUps: [],
      encounters: [],
    }
    const images = new Map<string, string>()
    const addImage = (fileName: string, bytes: Uint8Array | null) => {
      if (bytes) images.set(fileName, Buffer.from(bytes).toString("base64"))
      return bytes && fileName
    }
    for (const [index, member] of members.entries()) {
      const id = `id-${index}`
      const placeId = member.place && id
      lists.people.push({
        ...member.person,
        id,
        placeId,
        birthdayMonth: member.birthday?.[0] ?? null,
        birthdayDay: member.birthday?.[1] ?? null,
        photoUri: addImage(`${id}.jpg`, member.photo),
        sketchUri: addImage(`${id}.png`, member.sketch),
        folderIds: folders.slice(0, member.folderCount).map(folder => folder.id),
      })
      if (member.place) lists.places.push({ ...member.place, id })
      if (member.plan) lists.reminderPlans.push({ ...member.plan, id, personId: id })
      if (member.stat) lists.quizStats.push({ ...member.stat, personId: id })
      if (member.followUp) lists.followUps.push({ ...member.followUp, id, personId: id })
      if (member.encounter)
        lists.encounters.push({ ...member.encounter, id, personId: id, placeId })
    }
    return { lists, images }
  })

test("backup followed by Replace returns exactly the same data", async () => {
  const target = await createTestServices()
  await fc.assert(
    fc.asyncProperty(notebook, async ({ lists, images }) => {
      const source = await createTestServices()
      await seedRecords(source, lists)
      for (const [fileName, base64] of images) await source.imageStore.writeBase64(fileName, base64)

      await restoreContent(target, await createBackupText(source))

      expect(await readNotebook(target)).toEqual(await readNotebook(source))
      expect(target.imageStore.files.size).toBe(images.size)
    }),
    { seed: 20270113, numRuns: 100 }
  )
})

test("the version 1 backup and the version 1 database open to the same records", async () => {
  const restored = await createTestServices()
  await restoreContent(restored, BACKUP_V1_TEXT)
  const upgraded = await createTestServices()
  upgraded.database = await FakeDatabase.open(DATABASE_V1_BYTES)
  for (const { fileName, base64 } of JSON.parse(BACKUP_V1_TEXT).images) {
    await upgraded.imageStore.writeBase64(fileName, base64)
  }

  const notebook = await readNotebook(upgraded)

  expect(Object.values(notebook).map(records => records.size)).toEqual([4, 2, 5, 2, 2, 2, 1])
  expect(await readNotebook(restored)).toEqual(notebook)
})
