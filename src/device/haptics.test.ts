import { impactAsync, notificationAsync } from "expo-haptics"

import { createHaptics } from "./haptics"

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}))

test("a tap is a light impact", () => {
  createHaptics().play("tap")

  expect(impactAsync).toHaveBeenCalledWith("light")
})

test.each(["success", "warning"])("%s is the system's notification feedback", feedback => {
  createHaptics().play(feedback)

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback)
})
