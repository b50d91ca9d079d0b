import { screen } from "@testing-library/react-native"
import { Platform } from "react-native"

import { createTestServices } from "@test/support/createTestServices"
import { openPerson, press, renderApp } from "@test/support/renderApp"
import { seedPerson } from "@test/support/seed"

function isSwipeBackEnabled() {
  const nativeScreens = screen.container.queryAll(node => node.type === "RNSScreen")
  return nativeScreens.at(-1).props.gestureEnabled !== false
}

async function openSheetOnPerson() {
  const services = await createTestServices()
  await seedPerson(services, { name: "Ana" })
  await renderApp(services)
  await openPerson("Ana")
  await press("More actions for Ana")
}

// Android has no swipe of its own: the system's gesture arrives as the back button.
const testOnIos = Platform.OS === "ios" ? test : test.skip

testOnIos("a swipe cannot remove a screen together with its open sheet", async () => {
  await openSheetOnPerson()

  expect(isSwipeBackEnabled()).toBe(false)
})

testOnIos("the swipe works again once the sheet is closed", async () => {
  await openSheetOnPerson()
  await press("Close")

  expect(isSwipeBackEnabled()).toBe(true)
})
