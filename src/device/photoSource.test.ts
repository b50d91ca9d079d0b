import * as ImagePicker from "expo-image-picker"

import { createPhotoSource } from "./photoSource"

// It has no permission functions, so a request for one would throw.
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))

const launchPicker = ImagePicker.launchImageLibraryAsync as jest.Mock
const getPendingResult = ImagePicker.getPendingResultAsync as jest.Mock

const PHOTO_URI = "file:///cache/ImagePicker/1.jpg"
const PICKED = { canceled: false, assets: [{ uri: PHOTO_URI }] }
const CANCELLED = { canceled: true, assets: null }

test.each([
  [PICKED, PHOTO_URI],
  [CANCELLED, null],
])("the picker's result %j gives %j without a permission", async (result, expectedUri) => {
  launchPicker.mockResolvedValue(result)

  expect(await createPhotoSource().pickPhoto()).toBe(expectedUri)
})

test.each([
  [PICKED, PHOTO_URI],
  [CANCELLED, null],
  [{ code: "ERR_FAILED", message: "Failed" }, null],
  [null, null],
])("the pending result %j gives %j", async (result, expectedUri) => {
  getPendingResult.mockResolvedValue(result)

  expect(await createPhotoSource().getPendingPhoto()).toBe(expectedUri)
})
