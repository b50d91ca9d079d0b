import { readRecords } from "@/lib/records/access"
import { buildPerson } from "@dev/samples/buildPerson"
import { SAMPLE_PLACES } from "@dev/samples/samplePlaces"
import { createTestServices } from "@test/support/createTestServices"
import { listStored, seedRecords } from "@test/support/seed"

import { updatePersonPlace } from "./updatePersonPlace"

const CAFE = { ...SAMPLE_PLACES.cafe, id: "cafe", updatedAt: 0 }

/** Stores one person for each key of `placeIdByPersonId`. */
async function setUp(placeIdByPersonId: Record<string, string | null>) {
  const services = await createTestServices()
  const people = Object.entries(placeIdByPersonId).map(([id, placeId]) =>
    buildPerson({ id, name: id, metAt: 0, placeId })
  )
  await seedRecords(services, { places: [CAFE], people })
  const getPlace = (personId: string) =>
    readRecords(services, async reader =>
      reader.get("places", (await reader.get("people", personId))?.placeId ?? null)
    )
  return { services, getPlace }
}

test("a typed label is stored as manual, in the same row", async () => {
  const { services } = await setUp({ dana: "cafe" })
  await updatePersonPlace(services, "dana", { label: "Corner" })

  expect(await listStored(services, "places")).toMatchObject([
    { id: "cafe", label: "Corner", source: "manual", lat: CAFE.lat, locality: "Lisbon" },
  ])
})

test("a place shared with another person changes for one person only", async () => {
  const { services, getPlace } = await setUp({ dana: "cafe", sam: "cafe" })
  await updatePersonPlace(services, "dana", { label: "Corner" })

  expect(await getPlace("dana")).toMatchObject({ label: "Corner", lat: CAFE.lat })
  expect(await getPlace("sam")).toEqual(CAFE)
})

test("a place shared with an encounter is left unchanged", async () => {
  const { services } = await setUp({ dana: "cafe" })
  await seedRecords(services, {
    encounters: [
      { id: "e", personId: "dana", metAt: 1, placeId: "cafe", note: null, updatedAt: 0 },
    ],
  })
  await updatePersonPlace(services, "dana", { pin: null })

  expect(await listStored(services, "places")).toContainEqual(CAFE)
})

test("a person without a place gets one", async () => {
  const { services, getPlace } = await setUp({ joan: null })
  await updatePersonPlace(services, "joan", { label: "The train" })

  expect(await getPlace("joan")).toMatchObject({ label: "The train", lat: null })
})

test.each([
  [0.001, "Lisbon"],
  [2, null],
])("after a move of %d degrees the locality is %s", async (latitudeOffset, expectedLocality) => {
  const { services, getPlace } = await setUp({ dana: "cafe" })
  const pin = { lat: CAFE.lat + latitudeOffset, lng: CAFE.lng }
  await updatePersonPlace(services, "dana", { pin })

  expect(await getPlace("dana")).toMatchObject({ ...pin, locality: expectedLocality })
})

test("a label that is too long is refused and changes nothing", async () => {
  const { services, getPlace } = await setUp({ dana: "cafe" })

  await expect(updatePersonPlace(services, "dana", { label: "x".repeat(121) })).rejects.toThrow()
  expect(await getPlace("dana")).toEqual(CAFE)
})
