import { screen } from "@testing-library/react-native"
import { Platform } from "react-native"

import { getTab, renderApp } from "@test/support/renderApp"

test("the tab bar has the role that the platform's screen reader announces", async () => {
  await renderApp()

  expect(screen.getByTestId("tabBar").props).toMatchObject(
    Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" }
  )
})

test("the current tab is selected", async () => {
  await renderApp()

  expect(getTab("People")).toBeSelected()
})
