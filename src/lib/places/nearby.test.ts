import { buildEntry } from "@test/support/buildEntry"
import { createTestServices } from "@test/support/createTestServices"

import { findNearbyPeople, refreshUserPosition, useUserPositionStore } from "./nearby"

const ORIGIN = { lat: 0, lng: 0 }
const METRES_PER_DEGREE = 111_195

function getPointNorth(distanceM: number) {
  return { lat: distanceM / METRES_PER_DEGREE, lng: 0 }
}

describe("findNearbyPeople", () => {
  test.each([
    [149, 1],
    [151, 0],
  ])("at %d m finds %d people", (distanceM, expectedCount) => {
    const entries = [buildEntry("Dana", getPointNorth(distanceM))]

    expect(findNearbyPeople(entries, ORIGIN)).toHaveLength(expectedCount)
  })

  test("lists a person once, at their nearest meeting", () => {
    const entry = buildEntry("Dana", getPointNorth(900), getPointNorth(20), getPointNorth(80))

    expect(findNearbyPeople([entry], ORIGIN)).toMatchObject([{ distanceM: expect.closeTo(20) }])
  })

  test("measures across the 180th meridian", () => {
    const entry = buildEntry("Ana", { lat: 0, lng: -179.9995 })

    expect(findNearbyPeople([entry], { lat: 0, lng: 179.9995 })).toMatchObject([
      { distanceM: expect.closeTo(111.2, 1) },
    ])
  })

  test("does not take a missing pin for latitude and longitude zero", () => {
    expect(findNearbyPeople([buildEntry("Joan", { label: "Café" })], ORIGIN)).toEqual([])
  })
})

describe("refreshUserPosition", () => {
  async function createGrantedServices() {
    const services = await createTestServices()
    services.location.permission.status = "granted"
    return services
  }

  test("a slow earlier fix does not replace a later one", async () => {
    const services = await createGrantedServices()
    jest.useFakeTimers()
    services.location.fixDelayMs = 5000
    void refreshUserPosition(services)
    await jest.advanceTimersByTimeAsync(0)

    const expectedPosition = services.location.position
    services.location.fixDelayMs = 0
    await refreshUserPosition(services)
    services.location.position = { ...ORIGIN, accuracyM: 5 }
    await jest.advanceTimersByTimeAsync(5000)

    expect(useUserPositionStore.getState().position).toEqual(expectedPosition)
  })

  test("forgets the position once permission is withdrawn", async () => {
    const services = await createGrantedServices()
    await refreshUserPosition(services)
    services.location.permission.status = "denied"
    await refreshUserPosition(services)

    expect(useUserPositionStore.getState().position).toBeNull()
  })
})
