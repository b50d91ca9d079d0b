import * as Location from "expo-location"

import { createLocationProvider } from "./locationProvider"

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 1, longitude: 2, accuracy: 3 },
  })),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: "denied" })),
}))

const provider = createLocationProvider()

test("returns the coordinates and accuracy of a fix", async () => {
  expect(await provider.getCurrentPosition()).toEqual({ lat: 1, lng: 2, accuracyM: 3 })
})

test("a fix never opens the system's location dialog", async () => {
  await provider.getCurrentPosition()

  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false)
})

test("limits the age of the last known position", async () => {
  await provider.getLastKnownPosition(5000)

  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 5000 })
})

test("asks only for the while-in-use permission", async () => {
  expect(await provider.requestPermission()).toBe("denied")
})

test.each([
  [{ status: "denied", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
  [{ status: "granted", canAskAgain: true }, "granted"],
])("the permission %j is %s", async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(response)

  expect(await provider.getPermission()).toBe(expected)
})
