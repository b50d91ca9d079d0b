import { createTestServices } from "@test/support/createTestServices"
import { listStored, seedPeople } from "@test/support/seed"

import { labelPendingPlaces } from "./labelPendingPlaces"
import { EMPTY_PLACE_DETAILS } from "./placeDetails"

async function seedPins(latitudes) {
  const services = await createTestServices()
  await seedPeople(
    services,
    latitudes.map(lat => ({ name: "Ana", place: { ...EMPTY_PLACE_DETAILS, lat, lng: 0 } }))
  )
  return services
}

test("pins at one position share one request", async () => {
  const services = await seedPins([1, 1, 1])
  await labelPendingPlaces(services)

  expect(services.placeLabeler.requests).toHaveLength(1)
  expect((await listStored(services, "places")).map(place => place.label)).toEqual(
    Array(3).fill("Café Lark")
  )
})

test("nothing is requested offline", async () => {
  const services = await seedPins([1])
  services.network.setOnline(false)
  await labelPendingPlaces(services)

  expect(services.placeLabeler.requests).toEqual([])
})

test("a failing geocoder is not asked about every pin", async () => {
  const services = await seedPins([1, 2, 3, 4, 5])
  services.placeLabeler.shouldFail = true
  await labelPendingPlaces(services)

  expect(services.placeLabeler.requests).toHaveLength(3)
})
