import { createKeyValueStore } from "./keyValueStore"

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
)

const store = createKeyValueStore()

test("returns what was stored", async () => {
  await store.setItem("settings", "{}")

  expect(await store.getItem("settings")).toBe("{}")
})

test("returns null for a removed key", async () => {
  await store.setItem("settings", "{}")
  await store.removeItem("settings")

  expect(await store.getItem("settings")).toBeNull()
})
