import { EMPTY_PLACE_DETAILS } from "@/lib/places/placeDetails"
import { writeRecords } from "@/lib/records/access"
import { updateSettings } from "@/lib/settings/store"
import { resetAllStores } from "@test/setup/resetAllStores"
import { createTestServices, type TestServices } from "@test/support/createTestServices"
import { seedPeople, seedPerson, seedPurchase, seedRecords } from "@test/support/seed"
import { getPublishedSnapshot } from "@test/support/watch"

import hiddenFixture from "../../../modules/watch-channel/fixtures/snapshot-hidden.json"
import fixture from "../../../modules/watch-channel/fixtures/snapshot.json"
import { recordAck } from "./acks"
import { MAX_PERSON_COUNT } from "./listRecentPeople"
import { MAX_SNAPSHOT_BYTES, publishSnapshot } from "./publishSnapshot"

let services: TestServices

beforeEach(async () => {
  services = await createTestServices()
})

async function publishAndGetSnapshot() {
  await publishSnapshot(services)
  return getPublishedSnapshot(services)
}

async function seedFixtureRecords() {
  for (const { id, name, hook, metAt, place } of fixture.people) {
    const placeDetails = { ...EMPTY_PLACE_DETAILS, label: place }
    await seedPerson(services, { id, name, hook, metAt, place: placeDetails })
  }
  for (const ack of fixture.acks) await writeRecords(services, writer => recordAck(writer, ack))
}

function seedNumberedPeople(personCount: number, hook: string | null = null) {
  const indexes = Array.from({ length: personCount }, (_, index) => index)
  return seedPeople(
    services,
    indexes.map(index => ({ name: `Person ${index}`, hook, metAt: personCount - index }))
  )
}

test("matches the snapshot fixture", async () => {
  await seedFixtureRecords()
  await updateSettings(services, { language: "de" })

  expect(await publishAndGetSnapshot()).toEqual({ ...fixture, launchId: expect.any(String) })
})

test("matches the hidden fixture with the app lock on and the purchase made", async () => {
  await seedFixtureRecords()
  await seedPurchase(services)
  await publishSnapshot(services)
  await updateSettings(services, { lockEnabled: true })

  expect(await publishAndGetSnapshot()).toEqual({ ...hiddenFixture, launchId: expect.any(String) })
})

test("includes the list with the app lock on when the user allows it", async () => {
  await seedFixtureRecords()
  await updateSettings(services, { lockEnabled: true, shareWithWatchWhenLocked: true })

  expect(await publishAndGetSnapshot()).toMatchObject({
    isListHidden: false,
    people: fixture.people,
  })
})

test("reports no free slots above the limit", async () => {
  await seedNumberedPeople(5)

  expect(await publishAndGetSnapshot()).toMatchObject({ freeSlots: 0 })
})

test("lists only the most recently met people", async () => {
  const people = await seedNumberedPeople(MAX_PERSON_COUNT + 5)

  const snapshot = await publishAndGetSnapshot()
  expect(snapshot?.people).toMatchObject(
    people.slice(0, MAX_PERSON_COUNT).map(({ id }) => ({ id }))
  )
})

test("lists a person first, with the new time and place, after meeting them again", async () => {
  const { id } = await seedPerson(services, { name: "Teo", metAt: 0 })
  await seedNumberedPeople(MAX_PERSON_COUNT)
  await seedRecords(services, {
    places: [{ ...EMPTY_PLACE_DETAILS, id: "gym", label: "Gym", updatedAt: 0 }],
    encounters: [{ id: "e", personId: id, metAt: 500, placeId: "gym", note: null, updatedAt: 0 }],
  })

  const snapshot = await publishAndGetSnapshot()
  expect(snapshot?.people[0]).toMatchObject({ name: "Teo", metAt: 500, place: "Gym" })
})

test("drops the least recently met people to stay within the byte limit", async () => {
  await seedNumberedPeople(MAX_PERSON_COUNT, "𠮷".repeat(200))

  const snapshot = await publishAndGetSnapshot()
  const byteCount = Buffer.byteLength(JSON.stringify(snapshot))
  expect(byteCount).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTES)
  expect(byteCount).toBeGreaterThan(MAX_SNAPSHOT_BYTES - 2000)
  expect(snapshot?.people[0]?.name).toBe("Person 0")
})

test("keeps launchId within a launch and changes it after a restart", async () => {
  const launchId = (await publishAndGetSnapshot())?.launchId
  expect(await publishAndGetSnapshot()).toMatchObject({ launchId, sequence: 2 })

  resetAllStores()
  expect((await publishAndGetSnapshot())?.launchId).not.toBe(launchId)
})
