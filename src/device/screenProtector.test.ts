import * as ScreenCapture from "expo-screen-capture"
import { Platform } from "react-native"

import { createScreenProtector } from "./screenProtector"

jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}))

beforeEach(() => jest.clearAllMocks())
afterEach(() => jest.restoreAllMocks())

test("iOS blurs the app switcher at full intensity and allows screenshots", async () => {
  await createScreenProtector().enable()

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1)
  expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled()
})

test("Android prevents screen capture, because it has no app switcher call", async () => {
  jest.replaceProperty(Platform, "OS", "android")
  await createScreenProtector().enable()

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled()
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).not.toHaveBeenCalled()
})

test.each([
  ["ios", "disableAppSwitcherProtectionAsync"],
  ["android", "allowScreenCaptureAsync"],
] as const)("disable on %s calls %s", async (platform, functionName) => {
  jest.replaceProperty(Platform, "OS", platform)
  await createScreenProtector().disable()

  expect(ScreenCapture[functionName]).toHaveBeenCalled()
})
