import * as SplashScreen from "expo-splash-screen"

import { createHost } from "./host"

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }))
jest.mock("expo-device", () => ({ deviceType: 2, DeviceType: { PHONE: 1, TABLET: 2 } }))
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "ca" }, { languageCode: null }, { languageCode: "es" }],
}))

test("holds the splash screen until the app hides it", () => {
  createHost()

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled()
})

test("recognises a tablet", () => {
  expect(createHost().deviceType).toBe("tablet")
})

test("lists the known language codes in order", () => {
  expect(createHost().getLanguageCodes()).toEqual(["ca", "es"])
})
